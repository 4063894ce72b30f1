import { useRef } from 'react';

/**
 * Returns a function that runs a task unless its previous task is still pending. The system
 * picker and share sheet fail when a double tap presents them twice.
 */
export function useExclusiveTask(): (task: () => Promise<void>) => Promise<void> {
  const isPending = useRef(false);
  return async (task) => {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await task();
    } finally {
      isPending.current = false;
    }
  };
}
