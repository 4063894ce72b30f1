import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { type Size, SPACING } from '@/constants/layout';
import { PluginRoot } from '@/PluginRoot';
import type { Services } from '@/services/Services';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { FakeHost } from './FakeHost';
import { HostControls } from './HostControls';
import { MIN_VIEW_SIZE, ResizeHandle } from './ResizeHandle';

const VIEW_SIZES: readonly Size[] = [
  MIN_VIEW_SIZE,
  { width: 640, height: 335 },
  { width: 1024, height: 500 },
];

/** Two plugin instances in resizable frames. They share the TD-3 and the banks of `appServices`. */
export function TestHost({ appServices }: { readonly appServices: Services }): ReactElement {
  const [host] = useState(() => new FakeHost(appServices));
  return <HostWindow host={host} />;
}

export function HostWindow({ host }: { readonly host: FakeHost }): ReactElement {
  const [size, setSize] = useState(VIEW_SIZES[1]);
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    void host.switchFromApp();
    return () => host.switchToApp();
  }, [host]);

  if (isFullScreen) return <PluginRoot createServices={() => host.createServices(0)} />;

  return (
    <ScrollView style={styles.window} contentContainerStyle={styles.content}>
      <HostControls host={host} />
      <View style={styles.sizes}>
        {VIEW_SIZES.map((option) => (
          <Button
            key={option.width}
            title={formatSize(option)}
            isCompact
            onPress={() => setSize(option)}
          />
        ))}
        <Button title="Full screen" isCompact onPress={() => setIsFullScreen(true)} />
      </View>
      <View style={styles.instances}>
        {host.audioUnits.map((_, index) => (
          <View key={index}>
            <AppText variant="label" color="textSecondary">
              Instance {index + 1} · {formatSize(size)}
            </AppText>
            <View
              testID={`instance-${index + 1}`}
              style={size}
              onPointerDownCapture={() => host.focusInstance(index)}
            >
              <PluginRoot createServices={() => host.createServices(index)} />
            </View>
            <ResizeHandle size={size} onResize={setSize} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function formatSize({ width, height }: Size): string {
  return `${width}×${height}`;
}

const styles = StyleSheet.create({
  window: { backgroundColor: '#000000' },
  content: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + SPACING.xl,
  },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  instances: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
