import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  readonly title: string;
  readonly description?: string;
  /** The accessibility label of a tappable row. Defaults to the title and the value. */
  readonly label?: string;
  readonly icon?: IconName;
  /** Content before the title, where an icon is not enough. */
  readonly leading?: ReactNode;
  /** Secondary text at the end of the row. */
  readonly value?: string;
  /** A control at the end of the row. */
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
}

/** A row of a `ListGroup`. It is tappable if it has `onPress`. */
export function ListRow({
  title,
  description,
  label,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'tint'} />}
      {leading}
      <View style={styles.text}>
        <AppText font="semibold" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description && (
          <AppText variant="label" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      label={label ?? (value ? `${title}, ${value}` : title)}
      accessibilityHint={description}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});
