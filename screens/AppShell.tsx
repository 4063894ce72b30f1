import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { DARK_COLORS } from '@/constants/colors';
import { FontScalingContext } from '@/contexts/FontScalingContext';
import { ReducedMotionContext } from '@/contexts/ReducedMotionContext';
import { RootContext } from '@/contexts/RootContext';
import { RootSizeContext } from '@/contexts/RootSizeContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/contexts/ThemeContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useStartup } from '@/hooks/useStartup';
import { useSystemReducedMotion } from '@/hooks/useSystemReducedMotion';
import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';

import { RenderErrorBoundary } from './start/RenderErrorBoundary';
import { SplashView } from './start/SplashView';
import { StorageFailureScreen } from './start/StorageFailureScreen';

interface AppShellProps {
  /** Keep it the same object: a new one creates new stores. */
  readonly services: Services;
  readonly isFontScalingAllowed?: boolean;
  /** Called once the first screen, or the start-up error, can be drawn. */
  readonly onLoadEnd?: () => void;
  readonly children: ReactNode;
}

/** What the app and each plugin instance share: stores, fonts, theme, sheets and toasts. */
export function AppShell({
  services,
  isFontScalingAllowed = true,
  onLoadEnd,
  children,
}: AppShellProps): ReactElement {
  const startup = useStartup(services);
  const areFontsReady = useAppFonts();
  const [size, handleLayout] = useMeasuredSize();
  const isLoading = startup.status === 'loading' || !areFontsReady || size === null;

  useEffect(() => {
    if (!isLoading) onLoadEnd?.();
  }, [isLoading, onLoadEnd]);

  function renderContent(): ReactElement {
    if (isLoading) return <SplashView />;
    if (startup.status === 'failed') {
      return <StorageFailureScreen error={startup.error} onRetry={startup.retry} />;
    }
    return (
      <RootSizeContext value={size}>
        <StoreProviders services={services} stores={startup.stores}>
          {children}
        </StoreProviders>
      </RootSizeContext>
    );
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <View testID="root-view" style={styles.content} onLayout={handleLayout}>
        <SafeAreaProvider>
          <FontScalingContext value={isFontScalingAllowed}>{renderContent()}</FontScalingContext>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

interface StoreProvidersProps {
  readonly services: Services;
  readonly stores: Stores;
  readonly children: ReactNode;
}

function StoreProviders({ services, stores, children }: StoreProvidersProps): ReactElement {
  const root = useMemo(() => ({ services, stores }), [services, stores]);
  const themeMode = useStore(stores.settingsStore, (state) => state.settings.themeMode);
  const isMotionReduced = useSystemReducedMotion();
  const systemScheme = useColorScheme();
  const isLight = (themeMode === 'system' ? systemScheme : themeMode) === 'light';
  return (
    <RootContext value={root}>
      <ThemeContext value={isLight ? LIGHT_THEME : DARK_THEME}>
        <ReducedMotionContext value={isMotionReduced}>
          <RenderErrorBoundary>
            <SheetHost>{children}</SheetHost>
            <ToastHost />
          </RenderErrorBoundary>
        </ReducedMotionContext>
      </ThemeContext>
    </RootContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_COLORS.background },
  content: { flex: 1, overflow: 'hidden' },
});
