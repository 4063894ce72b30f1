import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { EditorControl, type EditorHandlers } from './EditorControl';
import { CONTROL_GAP, type ControlName, EDITOR_PADDING, MIN_CONTROL_WIDTHS } from './editorLayout';

/** Each control's share of the width that a row has left over. The default is 1. */
const GROW_FACTORS: Partial<Record<ControlName, number>> = {
  play: 1.7,
  bpm: 2,
  steps: 2,
  patternButton: 2,
  group: 2,
  slot: 4,
  send: 3,
  menu: 0,
  compactStatus: 0,
};

interface ControlBarProps {
  readonly controls: readonly ControlName[];
  readonly handlers: EditorHandlers;
}

function getCellStyle(name: ControlName): ViewStyle {
  // The pill is as wide as its text. The minimum keeps the row still as the status changes.
  if (name === 'status') return { minWidth: MIN_CONTROL_WIDTHS.status };
  return { flexBasis: MIN_CONTROL_WIDTHS[name], flexGrow: GROW_FACTORS[name] ?? 1, flexShrink: 1 };
}

export function ControlRow({
  controls,
  handlers,
  height,
}: ControlBarProps & { readonly height: number }): ReactElement {
  return (
    <View style={[styles.row, { height }]}>
      {controls.map((name) => (
        <View key={name} style={getCellStyle(name)}>
          <EditorControl name={name} handlers={handlers} />
        </View>
      ))}
    </View>
  );
}

export function ControlColumn({
  controls,
  handlers,
  width,
}: ControlBarProps & { readonly width: number }): ReactElement {
  return (
    <View style={[styles.column, { width }]}>
      {controls.map((name) => (
        <EditorControl key={name} name={name} handlers={handlers} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CONTROL_GAP, paddingHorizontal: EDITOR_PADDING },
  column: { gap: CONTROL_GAP },
});
