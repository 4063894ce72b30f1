import { createContext } from 'react';

import type { Size } from '@/constants/layout';

/** The measured size of the root view. In the plugin it differs from the screen's. */
export const RootSizeContext = createContext<Size>({ width: 0, height: 0 });
