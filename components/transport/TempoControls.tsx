import { type ReactElement, useRef } from 'react';

import { ToolButton } from '@/components/editor/ToolButton';
import { clampTempo, formatTempo, TEMPO_INCREMENT } from '@/domain/tempo';
import { useEditorStore, useStores, useTransportStore } from '@/hooks/useStores';
import { useTapTempo } from '@/hooks/useTapTempo';
import { playSelectionHaptic } from '@/services/haptics';

import { ValueField } from './ValueField';

const DRAG_DISTANCE_PER_BPM = 4;

function useIsTempoReadOnly(): boolean {
  const isHostControlled = useTransportStore((state) => state.clockSource === 'host');
  return useEditorStore((state) => state.isLocked) || isHostControlled;
}

export function BpmField({ onHold }: { readonly onHold: () => void }): ReactElement {
  const { transportStore } = useStores();
  const bpm = useTransportStore((state) => state.bpm);
  const dragStartBpm = useRef(bpm);
  const getBpm = (): number => transportStore.getState().bpm;

  function changeBpm(value: number): void {
    if (clampTempo(value) === getBpm()) return;
    playSelectionHaptic();
    transportStore.getState().setBpm(value);
  }

  return (
    <ValueField
      label="BPM"
      caption="BPM"
      valueText={formatTempo(bpm)}
      disabled={useIsTempoReadOnly()}
      onTap={() => changeBpm(getBpm() + TEMPO_INCREMENT)}
      onHold={onHold}
      onDragStart={() => {
        dragStartBpm.current = getBpm();
      }}
      onDrag={(distance) => changeBpm(dragStartBpm.current + distance / DRAG_DISTANCE_PER_BPM)}
      onAdjust={(direction) => changeBpm(getBpm() + direction)}
    />
  );
}

export function TapButton(): ReactElement {
  return (
    <ToolButton
      title="Tap"
      label="Tap tempo"
      icon="activity"
      disabled={useIsTempoReadOnly()}
      {...useTapTempo()}
    />
  );
}
