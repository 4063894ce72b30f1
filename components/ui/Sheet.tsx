import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent } from 'react';
import {
  Animated,
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { IsSheetOpenContext } from '@/contexts/SheetContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useRootSize } from '@/hooks/useRootSize';
import { useSheets } from '@/hooks/useSheets';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetProgressContext } from './SheetHost';

const MAX_WIDTH = { regular: 480, large: 780 } as const;
const SLIDE_DISTANCE = 80;
/** The height above the keyboard that a title, a text field and a footer need in one column. */
const MIN_COLUMN_HEIGHT = 240;

export interface SheetProps {
  readonly title: string;
  /** Scrolls when it does not fit. */
  readonly children: ReactNode;
  /** Buttons in a row that stays visible below the content. */
  readonly footer?: ReactNode;
  /** For a sheet with typed text: a tap on the backdrop then leaves it open. */
  readonly hasTextInput?: boolean;
  /** False if `children` bring their own scrolling list. */
  readonly isScrollable?: boolean;
  /** The width limit on wide views. */
  readonly size?: keyof typeof MAX_WIDTH;
}

/** A bottom sheet on a phone, and a centered card on wide or short views. Open with `useSheets`. */
export function Sheet({
  title,
  children,
  footer,
  hasTextInput = false,
  isScrollable = true,
  size = 'regular',
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { closeSheet } = useSheets();
  const { width, isWide, isShort } = useRootSize();
  const insets = useSafeAreaInsets();
  const progress = use(SheetProgressContext);
  const [frameSize, handleFrameLayout] = useMeasuredSize();
  const isCentered = isWide || isShort;
  // A landscape keyboard leaves as little as 130 pt: Close, the field and the footer share one row.
  const isOneRow =
    hasTextInput && isShort && frameSize !== null && frameSize.height < MIN_COLUMN_HEIGHT;
  useAnnouncement(title);

  useAndroidBackButton(closeSheet);
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(closeSheet);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const bodyStyle = [
    styles.body,
    footer !== undefined && styles.bodyAboveFooter,
    isShort && styles.shortBody,
  ];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay, opacity: progress }]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          style={styles.root}
          onPress={hasTextInput ? undefined : closeSheet}
        />
      </Animated.View>
      <View
        testID="sheet-frame"
        onLayout={handleFrameLayout}
        style={[
          styles.frame,
          { paddingTop: insets.top + SPACING.sm },
          isCentered && {
            justifyContent: 'center',
            paddingBottom: Math.max(insets.bottom, SPACING.sm),
            paddingHorizontal: Math.max(insets.left, insets.right, SPACING.sm),
          },
          isOneRow && { paddingTop: insets.top, paddingBottom: 0 },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          onAccessibilityEscape={closeSheet}
          style={[
            styles.panel,
            isCentered
              ? [styles.card, { maxWidth: MAX_WIDTH[size] }]
              : { paddingBottom: insets.bottom },
            isOneRow && styles.oneRowPanel,
            { backgroundColor: colors.background, borderColor: colors.border },
            { opacity: progress, transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={swipeDown}>
            <View
              style={[
                styles.header,
                isShort && styles.shortHeader,
                isOneRow && styles.oneRowHeader,
              ]}
              collapsable={false}
            >
              {!isCentered && (
                <View
                  style={[styles.handle, { backgroundColor: colors.track, left: width / 2 - 18 }]}
                />
              )}
              {!isOneRow && (
                <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </AppText>
              )}
              <IconButton icon="x" label="Close" onPress={closeSheet} />
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              style={[styles.scroller, isOneRow && styles.oneRowScroller]}
              contentContainerStyle={bodyStyle}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.scroller, bodyStyle]}>{children}</View>
          )}
          {footer && (
            <View
              style={[
                styles.footer,
                isShort && styles.shortFooter,
                isOneRow && styles.oneRowFooter,
              ]}
            >
              {footer}
            </View>
          )}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

function useAndroidBackButton(onBack: () => void): void {
  const isOpen = use(IsSheetOpenContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderTopWidth: 1,
  },
  card: { borderRadius: RADIUS.xl, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  shortHeader: { paddingTop: SPACING.xs, paddingBottom: 0 },
  handle: { position: 'absolute', top: 6, width: 36, height: 4, borderRadius: 2 },
  title: { flex: 1, paddingVertical: 6 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  bodyAboveFooter: { paddingBottom: SPACING.md },
  shortBody: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  shortFooter: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  oneRowPanel: { maxWidth: MAX_WIDTH.large, flexDirection: 'row' },
  oneRowHeader: { paddingTop: 0, paddingLeft: SPACING.sm, paddingRight: 0 },
  oneRowScroller: { flexGrow: 1, flexBasis: 0 },
  oneRowFooter: { width: '48%', alignItems: 'flex-end', paddingLeft: 0 },
});
