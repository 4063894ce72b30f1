import { createContext } from 'react';

import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';

/** The services and stores of one root: the app, or one plugin instance. */
export const RootContext = createContext<{ services: Services; stores: Stores } | null>(null);
