import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRootSize } from '@/hooks/useRootSize';
import { useTheme } from '@/hooks/useTheme';
import { BankScreen } from '@/screens/bank/BankScreen';
import { DeviceScreen } from '@/screens/device/DeviceScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabBar } from './TabBar';
import type { TabNavigation, TabParamList } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const { isShort } = useRootSize();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: isShort ? 'left' : 'bottom' }}
        screenLayout={({ route, children }) => (
          <TabScene hasDarkBackground={isDark || route.name === 'Editor'}>{children}</TabScene>
        )}
      >
        <Tab.Screen name="Editor" component={EditorTab} />
        <Tab.Screen name="Device" component={DeviceScreen} />
        <Tab.Screen name="Bank" component={BankScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}

interface TabSceneProps {
  readonly hasDarkBackground: boolean;
  readonly children: ReactNode;
}

/** Sets the status bar, and removes the safe-area inset that the tab bar already covers. */
function TabScene({ hasDarkBackground, children }: TabSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const { isShort } = useRootSize();
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(
    () => ({ ...insets, [isShort ? 'left' : 'bottom']: 0 }),
    [insets, isShort],
  );
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      {isFocused && <StatusBar style={hasDarkBackground ? 'light' : 'dark'} />}
      {children}
    </SafeAreaInsetsContext>
  );
}

function EditorTab(): ReactElement {
  const navigation = useNavigation<TabNavigation>();
  const openDeviceTab = useCallback(() => navigation.navigate('Device'), [navigation]);
  return <EditorScreen isFocused={useIsFocused()} onStatusPress={openDeviceTab} />;
}
