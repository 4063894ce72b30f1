import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { AppShell } from '@/screens/AppShell';
import { DamagedStateScreen } from '@/screens/plugin/DamagedStateScreen';
import { PluginScreen } from '@/screens/plugin/PluginScreen';
import type { PluginServices } from '@/services/plugin/PluginServices';

interface PluginRootProps {
  /** Returns the services for the state that the instance holds at the time of the call. */
  readonly createServices: () => PluginServices;
}

/** The view of one AUv3 instance. It starts over whenever the host restores a preset or a project. */
export function PluginRoot({ createServices }: PluginRootProps): ReactElement {
  const [loadCount, setLoadCount] = useState(0);
  return (
    <LoadedState
      key={loadCount}
      createServices={createServices}
      onOutdated={() => setLoadCount((count) => count + 1)}
    />
  );
}

interface LoadedStateProps extends PluginRootProps {
  readonly onOutdated: () => void;
}

function LoadedState({ createServices, onOutdated }: LoadedStateProps): ReactElement {
  const [services] = useState(createServices);
  const { project } = services;

  const handleRestore = useEffectEvent(onOutdated);
  useEffect(() => project.subscribeToRestore(() => handleRestore()), [project]);

  const discardDamagedState = (): void => {
    project.discardDamagedState();
    onOutdated();
  };

  // React Native's font scale is 0 inside an extension.
  return (
    <AppShell services={services} isFontScalingAllowed={false}>
      {project.isDamaged ? (
        <DamagedStateScreen onDiscard={discardDamagedState} />
      ) : (
        <PluginScreen project={project} />
      )}
    </AppShell>
  );
}
