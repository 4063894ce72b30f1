import { memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';
import { MAX_STEP_COUNT } from '@/domain/pattern';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import { CursorFrame, RowHighlight } from './CursorMarks';
import { getColumnBox, type RollGeometry, STEP_INDEXES } from './geometry';
import { RollLayer } from './RollLayer';
import { StepColumn } from './StepColumn';
import type { TouchStore } from './touch/touchSession';
import { CellDraft, FlagDraft } from './TouchDrafts';

interface NoteLayerProps {
  readonly geometry: RollGeometry;
  readonly touchStore: TouchStore;
}

/** Everything in the step columns that an edit changes. Each part has its own subscription. */
export const NoteLayer = memo(function NoteLayer({
  geometry,
  touchStore,
}: NoteLayerProps): ReactElement {
  const x = geometry.grid.x - 2;
  return (
    <RollLayer box={{ x, y: 0, width: geometry.width - x, height: geometry.height }}>
      <RowHighlight geometry={geometry} touchStore={touchStore} />
      {STEP_INDEXES.map((stepIndex) => (
        <StepColumn key={stepIndex} geometry={geometry} stepIndex={stepIndex} />
      ))}
      <FlagDraft geometry={geometry} touchStore={touchStore} />
      <UnplayedStepsShade geometry={geometry} />
      <CursorFrame geometry={geometry} />
      <CellDraft geometry={geometry} touchStore={touchStore} />
    </RollLayer>
  );
});

function UnplayedStepsShade({
  geometry,
}: {
  readonly geometry: RollGeometry;
}): ReactElement | null {
  const stepCount = useEditorStore((state) => selectPattern(state).steps);
  if (stepCount === MAX_STEP_COUNT) return null;
  const firstColumn = getColumnBox(geometry, stepCount);
  return (
    <Rect
      testID={`dimmed-from-step-${stepCount + 1}`}
      {...firstColumn}
      width={geometry.width - firstColumn.x}
      fill={ROLL_COLORS.panel}
      fillOpacity={0.7}
    />
  );
}
