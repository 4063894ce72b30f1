import { useRootSize } from '@/hooks/useRootSize';

/** Below this column width, the transfer buttons and bank rows cannot hold their full text. */
const MIN_REGULAR_COLUMN_WIDTH = 380;

/** True if the Device screen's columns need compact rows. On short views the tab bar narrows them. */
export function useIsNarrowColumn(): boolean {
  const { width, isWide, isShort } = useRootSize();
  return isShort || (isWide ? width / 2 : width) < MIN_REGULAR_COLUMN_WIDTH;
}
