import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { ROLL_COLORS } from '@/constants/colors';
import { getNotePosition } from '@/domain/octaveView';
import { useEditorStore, useSettingsStore } from '@/hooks/useStores';
import { selectEntryIndex } from '@/stores/editorStore';

import {
  getBottom,
  getCenter,
  getColumnBox,
  getCornerRadius,
  getRowBox,
  getStepBox,
  type RollGeometry,
} from './geometry';
import { selectCursorNote } from './noteSelectors';
import { selectTouchedRow, type TouchStore } from './touch/touchSession';

interface RowHighlightProps {
  readonly geometry: RollGeometry;
  readonly touchStore: TouchStore;
}

/** Lights the row under a finger, or else the row of the cursor's note. */
export function RowHighlight({ geometry, touchStore }: RowHighlightProps): ReactElement | null {
  const touchedRow = useStore(touchStore, selectTouchedRow);
  const cursorRow = useEditorStore((state) => {
    const noteNumber = selectCursorNote(state);
    return noteNumber === null ? undefined : getNotePosition(noteNumber, state.selectedOctave).row;
  });
  const row = touchedRow ?? cursorRow;
  if (row === undefined) return null;
  return (
    <Rect
      testID={`row-highlight-${row}`}
      {...getRowBox(geometry, row)}
      fill={ROLL_COLORS.note}
      fillOpacity={touchedRow === undefined ? 0.09 : 0.22}
    />
  );
}

/** The cursor's frame, and the caret under the step that the next entry advances to. */
export function CursorFrame({ geometry }: { readonly geometry: RollGeometry }): ReactElement {
  const isAdvanceEnabled = useSettingsStore((state) => state.settings.isAdvanceEnabled);
  const cursorIndex = useEditorStore((state) => state.cursorIndex);
  const entryIndex = useEditorStore((state) => selectEntryIndex(state, isAdvanceEnabled));

  const column = getColumnBox(geometry, cursorIndex);
  const caretCell = getStepBox(geometry, geometry.header, entryIndex);
  const caretSize = geometry.header.height * 0.2;
  return (
    <>
      <Rect
        {...column}
        y={2.5}
        height={column.height - 2}
        rx={getCornerRadius(column)}
        fill={ROLL_COLORS.cursor}
        fillOpacity={0.04}
        stroke={ROLL_COLORS.cursor}
        strokeWidth={1.4}
      />
      {entryIndex !== cursorIndex && (
        <Path
          testID={`caret-${entryIndex + 1}`}
          d={`M${getCenter(caretCell).x} ${getBottom(caretCell) - caretSize}l${caretSize} ${caretSize}h${-2 * caretSize}z`}
          fill={ROLL_COLORS.note}
        />
      )}
    </>
  );
}
