import { type ReactElement, useRef, useState } from 'react';

import { getNextStepCount, getPreviousStepCount, snapStepCount } from '@/domain/stepCount';
import { useEditorStore } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';
import { selectPattern } from '@/stores/editorStore';

import { ValueField } from './ValueField';

export const DRAG_DISTANCE_PER_STEP = 10;

/** A drag shows the snapped count as it moves, and commits it on release as one edit. */
export function StepsField({ onHold }: { readonly onHold: () => void }): ReactElement {
  const stepCount = useEditorStore((state) => selectPattern(state).steps);
  const isTriplet = useEditorStore((state) => selectPattern(state).triplet);
  const isLocked = useEditorStore((state) => state.isLocked);
  const setStepCount = useEditorStore((state) => state.setStepCount);
  const [shownCount, setShownCount] = useState<number | null>(null);
  // The release can arrive before the last move has rendered.
  const draggedCount = useRef<number | null>(null);

  function setDraggedCount(count: number | null): void {
    if (count !== null && count !== (draggedCount.current ?? stepCount)) playSelectionHaptic();
    draggedCount.current = count;
    setShownCount(count);
  }

  function selectAdjacentCount(direction: 1 | -1): void {
    const getCount = direction === 1 ? getNextStepCount : getPreviousStepCount;
    playSelectionHaptic();
    setStepCount(getCount(stepCount, isTriplet));
  }

  return (
    <ValueField
      label="Steps"
      caption="STEPS"
      valueText={String(shownCount ?? stepCount)}
      disabled={isLocked}
      onTap={() => selectAdjacentCount(1)}
      onHold={onHold}
      onDragStart={() => setDraggedCount(null)}
      onDrag={(distance) =>
        setDraggedCount(snapStepCount(stepCount + distance / DRAG_DISTANCE_PER_STEP, isTriplet))
      }
      onDragEnd={(isCompleted) => {
        if (isCompleted && draggedCount.current !== null) setStepCount(draggedCount.current);
        setDraggedCount(null);
      }}
      onAdjust={selectAdjacentCount}
    />
  );
}
