import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useRootSize } from '@/hooks/useRootSize';
import { useTheme } from '@/hooks/useTheme';

const TAB_ICONS: Record<string, IconName> = {
  Editor: 'grid',
  Device: 'cpu',
  Bank: 'layers',
  Settings: 'settings',
};

/** At the bottom, or at the left on short views. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useRootSize();
  return (
    <View
      // VoiceOver announces tabs only inside a native view with the iOS-only `tabbar` role.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[
        { backgroundColor: colors.tabBar, borderColor: colors.border },
        { paddingLeft: insets.left, paddingBottom: insets.bottom },
        isShort ? styles.sideBar : [styles.bottomBar, { paddingRight: insets.right }],
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'tint' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            style={[styles.tab, isShort ? styles.sideTab : styles.bottomTab]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={TAB_ICONS[name]} size={21} color={color} />
            <AppText
              variant="caption"
              font={isSelected ? 'bold' : 'semibold'}
              color={color}
              isFixedSize
              style={styles.title}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  sideBar: { justifyContent: 'center', borderRightWidth: StyleSheet.hairlineWidth },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  bottomTab: { flex: 1, maxWidth: 140, height: 52, paddingTop: 4 },
  sideTab: { width: 62, height: 64 },
  title: { fontSize: 11 },
});
