import { use } from 'react';

import { SHORT_LAYOUT_HEIGHT, type Size, WIDE_LAYOUT_WIDTH } from '@/constants/layout';
import { RootSizeContext } from '@/contexts/RootSizeContext';

export interface RootSize extends Size {
  /** A tablet, or a phone in landscape. */
  readonly isWide: boolean;
  /** A phone in landscape, or a small plugin view. */
  readonly isShort: boolean;
}

export function useRootSize(): RootSize {
  const { width, height } = use(RootSizeContext);
  return {
    width,
    height,
    isWide: width >= WIDE_LAYOUT_WIDTH,
    isShort: height < SHORT_LAYOUT_HEIGHT && width > height,
  };
}
