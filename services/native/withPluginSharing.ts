import { AppState } from 'react-native';

import { CitricAppGroup } from '@/modules/citric-plugin/CitricAppGroup';
import type { AppActivity } from '@/services/plugin/AppActivity';
import { shareWithPlugin } from '@/services/plugin/shareWithPlugin';
import type { Services } from '@/services/Services';

const appActivity: AppActivity = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Exchanges banks and settings with the AUv3. Returns `services` where there is no App Group. */
export function withPluginSharing(services: Services): Services {
  return CitricAppGroup?.isAvailable
    ? shareWithPlugin(services, CitricAppGroup, appActivity)
    : services;
}
