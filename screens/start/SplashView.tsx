import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

/** Continues the native splash screen, and replaces it in the plugin, while the banks open. */
export function SplashView(): ReactElement {
  return (
    <View style={styles.screen}>
      <Image
        accessible
        aria-label="Citric is starting"
        source={require('@/assets/splash-icon.png')}
        style={styles.mark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 160, height: 160 },
});
