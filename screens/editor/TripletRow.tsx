import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

export function TripletRow(): ReactElement {
  return (
    <SwitchRow
      icon="triangle"
      title="Triplet"
      description="3 steps a beat, up to 12 steps"
      value={useEditorStore((state) => selectPattern(state).triplet)}
      disabled={useEditorStore((state) => state.isLocked)}
      onValueChange={useEditorStore((state) => state.setTriplet)}
    />
  );
}
