import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { ROLL_COLORS } from '@/constants/colors';
import { findSoundingNote } from '@/domain/edits';
import { useStores } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import { FlagCell } from './FlagCell';
import { getCornerRadius, getNoteBox, getStepBox, type RollGeometry } from './geometry';
import type { TouchStore } from './touch/touchSession';

interface DraftProps {
  readonly geometry: RollGeometry;
  readonly touchStore: TouchStore;
}

/** The cell that a finger on the grid would write. */
export function CellDraft({ geometry, touchStore }: DraftProps): ReactElement | null {
  const preview = useStore(touchStore, (state) => state.cellPreview);
  if (!preview) return null;
  const box = getNoteBox(geometry, preview.stepIndex, preview.row);
  const isNote = preview.outcome === 'note';
  return (
    <>
      <Rect
        {...getStepBox(geometry, geometry.grid, preview.stepIndex)}
        fill={ROLL_COLORS.note}
        fillOpacity={0.14}
      />
      <Rect
        {...box}
        rx={getCornerRadius(box)}
        fill={isNote ? ROLL_COLORS.note : ROLL_COLORS.panel}
        fillOpacity={0.75}
        stroke={ROLL_COLORS.cursor}
        strokeWidth={1.5}
      />
    </>
  );
}

/** The flags that a finger on the Accent or Slide row would write. */
export function FlagDraft({ geometry, touchStore }: DraftProps): ReactElement | null {
  const { editorStore } = useStores();
  const draft = useStore(touchStore, (state) => state.flagDraft);
  if (!draft) return null;
  const pattern = selectPattern(editorStore.getState());
  const noteIndexes = new Set(
    draft.stepIndexes.flatMap((index) => findSoundingNote(pattern, index)?.stepIndex ?? []),
  );
  return (
    <>
      {[...noteIndexes].map((stepIndex) => (
        <FlagCell
          key={stepIndex}
          geometry={geometry}
          flag={draft.flag}
          stepIndex={stepIndex}
          hasNote
          isSet={draft.value}
        />
      ))}
    </>
  );
}
