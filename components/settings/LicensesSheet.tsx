import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';

import { loadLicenses, type PackageLicense } from './loadLicenses';

export function LicensesSheet(): ReactElement {
  const [licenses] = useState(loadLicenses);
  return (
    <Sheet title="Open-source licences">
      <ListGroup>
        {licenses.map((entry) => (
          <LicenseRow key={entry.name} {...entry} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function LicenseRow({ name, license, paragraphs }: PackageLicense): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        description={license}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.text}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 } });
