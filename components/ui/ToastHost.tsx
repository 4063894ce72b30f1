import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RADIUS, SPACING, TOUCH_SIZE } from '@/constants/layout';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useVisibilityTransition } from '@/hooks/useVisibilityTransition';
import type { Toast } from '@/stores/toastStore';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;
const ACTION_DURATION_MS = 3000;

function getToastText({ message, detail }: Toast): string {
  return detail ? `${message}. ${detail}` : message;
}

function getDurationMs(toast: Toast): number {
  const readingMs = getToastText(toast).length * DURATION_PER_CHARACTER_MS;
  return BASE_DURATION_MS + readingMs + (toast.action ? ACTION_DURATION_MS : 0);
}

/** Shows the current toast at the top. A tap dismisses it. */
export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast: currentToast, dismissToast } = useStore(useStores().toastStore);
  const { progress, isMounted } = useVisibilityTransition(currentToast !== null);

  // The last toast stays on screen during the exit animation.
  const [toast, setToast] = useState(currentToast);
  if (currentToast && currentToast !== toast) setToast(currentToast);

  useEffect(() => {
    if (!currentToast) return undefined;
    AccessibilityInfo.announceForAccessibility(getToastText(currentToast));
    const timer = setTimeout(dismissToast, getDurationMs(currentToast));
    return () => clearTimeout(timer);
  }, [currentToast, dismissToast]);

  if (!isMounted || !toast) return null;
  const { action } = toast;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-SPACING.lg, 0] });
  return (
    <View style={[styles.frame, { top: insets.top + SPACING.xs }]} aria-hidden={!currentToast}>
      <Animated.View
        testID="toast"
        style={[
          styles.toast,
          { backgroundColor: colors.surface, borderColor: colors.track },
          { opacity: progress, transform: [{ translateY }] },
        ]}
      >
        <Touchable
          label={getToastText(toast)}
          role="alert"
          accessibilityHint="Dismisses the message"
          style={styles.content}
          onPress={dismissToast}
        >
          <Icon name={TONES[toast.tone].icon} color={TONES[toast.tone].color} />
          <View style={styles.text}>
            <AppText variant="label" font="semibold">
              {toast.message}
            </AppText>
            {toast.detail && (
              <AppText variant="caption" color="textSecondary">
                {toast.detail}
              </AppText>
            )}
          </View>
        </Touchable>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              if (!currentToast) return;
              dismissToast();
              action.onPress();
            }}
          >
            <AppText variant="label" font="bold" color="tint">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
  content: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  action: {
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
});
