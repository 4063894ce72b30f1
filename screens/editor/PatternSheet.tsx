import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatternPreview } from '@/components/editor/PatternPreview';
import { GroupSelector, SectionSelector, SlotSelector } from '@/components/editor/PatternSelectors';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { formatPatternAddress } from '@/domain/pattern';
import { useEditorStore } from '@/hooks/useStores';

/** The group, section and slot selectors, on views too short to show them. */
export function PatternSheet(): ReactElement {
  const address = useEditorStore((state) => formatPatternAddress(state.patternIndex));
  return (
    <Sheet title={`Pattern ${address}`}>
      <View style={styles.row}>
        <View style={styles.group}>
          <GroupSelector />
        </View>
        <View style={styles.section}>
          <SectionSelector />
        </View>
      </View>
      <View>
        <SlotSelector />
      </View>
      <PatternPreview height={68} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  group: { flex: 2 },
  section: { flex: 1 },
});
