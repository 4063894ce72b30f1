import { createContext } from 'react';

/** True while the system asks for reduced motion. */
export const ReducedMotionContext = createContext(false);
