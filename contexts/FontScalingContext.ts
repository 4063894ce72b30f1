import { createContext } from 'react';

/** False in the plugin, where React Native reads a system font scale of 0. */
export const FontScalingContext = createContext(true);
