import { App } from '@/App';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from './devControls';
import { DevPanel } from './DevPanel';
import { TestHost } from './host/TestHost';

export function DevRoot({ controls }: { readonly controls: DevControls }): ReactElement {
  const { isTestHostVisible, isPanelEnabled, launchCount } = useStore(controls.viewStore);
  return (
    <>
      {isTestHostVisible ? (
        <TestHost appServices={controls.services} />
      ) : (
        <App key={launchCount} services={controls.services} />
      )}
      {isPanelEnabled && <DevPanel controls={controls} />}
    </>
  );
}
