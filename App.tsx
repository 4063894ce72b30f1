import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { TabNavigator } from '@/navigation/TabNavigator';
import { AppShell } from '@/screens/AppShell';
import type { Services } from '@/services/Services';

void preventAutoHideAsync();

export function App({ services }: { readonly services: Services }): ReactElement {
  return (
    <>
      <StatusBar style="light" />
      <AppShell services={services} onLoadEnd={hide}>
        <TabNavigator />
      </AppShell>
    </>
  );
}
