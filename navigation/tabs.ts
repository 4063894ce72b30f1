import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';

export type TabParamList = {
  Editor: undefined;
  Device: undefined;
  Bank: undefined;
  Settings: undefined;
};

/** For `useNavigation<TabNavigation>()`. */
export type TabNavigation = BottomTabNavigationProp<TabParamList>;
