import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';

import { ControlColumn, ControlRow } from '@/components/editor/ControlBars';
import type { EditorHandlers } from '@/components/editor/EditorControl';
import { CONTROL_GAP, EDITOR_PADDING, getEditorLayout } from '@/components/editor/editorLayout';
import { LockOverlay } from '@/components/editor/LockOverlay';
import { PianoRoll } from '@/components/piano-roll/PianoRoll';
import { GradientBackground } from '@/components/ui/GradientBackground';
import type { Size } from '@/constants/layout';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useSheets } from '@/hooks/useSheets';
import { useSettingsStore } from '@/hooks/useStores';
import { useSendPattern } from '@/screens/device/useSendPattern';

import { EditorMenuSheet, type EditorMenuItem } from './EditorMenuSheet';
import { PatternSheet } from './PatternSheet';
import { RandomSheet } from './RandomSheet';
import { StepsSheet } from './StepsSheet';
import { TempoSheet } from './TempoSheet';

interface EditorScreenProps {
  /** False while another tab is shown: hardware keys are then ignored. */
  readonly isFocused?: boolean;
  readonly onStatusPress?: () => void;
  readonly extraMenuItems?: readonly EditorMenuItem[];
}

/** The Editor tab and the plugin's view. It lays out from its measured size and never scrolls. */
export function EditorScreen(props: EditorScreenProps): ReactElement {
  const background = useSettingsStore((state) => state.settings.background);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <GradientBackground background={background} style={styles.fill}>
      <View
        testID="editor-view"
        style={[
          styles.fill,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
        onLayout={handleLayout}
      >
        {size && <EditorContent size={size} {...props} />}
      </View>
    </GradientBackground>
  );
}

function EditorContent({
  size,
  isFocused = true,
  onStatusPress,
  extraMenuItems = [],
}: EditorScreenProps & { readonly size: Size }): ReactElement {
  const { showSheet } = useSheets();
  const hasKeyboard = useKeyboardShortcuts(isFocused);
  const { toolbarRows, actions, areActionsBeside, menuControls, controlHeight } =
    getEditorLayout(size);

  // The menu is drawn outside this tree, and must follow a rotation or a host's resize.
  const [layoutStore] = useState(() => createStore(() => ({ menuControls })));
  useEffect(() => layoutStore.setState({ menuControls }), [layoutStore, menuControls]);

  const handlers: EditorHandlers = {
    showMenu: () =>
      showSheet(<EditorMenuSheet layoutStore={layoutStore} extraItems={extraMenuItems} />),
    showPatternSheet: () => showSheet(<PatternSheet />),
    showRandomSheet: () => showSheet(<RandomSheet />),
    showTempoSheet: () => showSheet(<TempoSheet />),
    showStepsSheet: () => showSheet(<StepsSheet />),
    showDevice: onStatusPress,
    sendPattern: useSendPattern(),
  };

  return (
    <View style={styles.content}>
      {toolbarRows.map((controls) => (
        <ControlRow
          key={controls[0]}
          controls={controls}
          handlers={handlers}
          height={controlHeight}
        />
      ))}
      <View style={[styles.rollRow, areActionsBeside && styles.paddedRollRow]}>
        <View style={styles.fill}>
          <PianoRoll areShortcutsVisible={hasKeyboard} />
          <LockOverlay />
        </View>
        {areActionsBeside && (
          <ControlColumn controls={actions} handlers={handlers} width={controlHeight + 12} />
        )}
      </View>
      {!areActionsBeside && (
        <ControlRow controls={actions} handlers={handlers} height={controlHeight} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, gap: CONTROL_GAP, paddingVertical: CONTROL_GAP },
  rollRow: { flex: 1, flexDirection: 'row', gap: CONTROL_GAP, paddingHorizontal: 3 },
  paddedRollRow: { paddingHorizontal: EDITOR_PADDING },
});
