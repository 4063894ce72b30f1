import { useRef } from 'react';

import { playSelectionHaptic } from '@/services/haptics';

import { useTransportStore } from './useStores';

/** Returns the handlers of a tap tempo button. The beat is the touch down, not the release. */
export function useTapTempo(onTap?: () => void): { onPressIn: () => void; onPress: () => void } {
  const tapTempo = useTransportStore((state) => state.tapTempo);
  const touchTimeMs = useRef<number | null>(null);
  return {
    onPressIn: () => {
      touchTimeMs.current = performance.now();
      playSelectionHaptic();
    },
    onPress: () => {
      // A screen reader activates the button without a touch down.
      tapTempo(touchTimeMs.current ?? performance.now());
      touchTimeMs.current = null;
      onTap?.();
    },
  };
}
