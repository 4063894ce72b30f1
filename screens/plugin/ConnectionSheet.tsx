import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ConnectionHelp } from '@/components/device/ConnectionHelp';
import { describeConnection } from '@/components/device/describeConnection';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceStore } from '@/hooks/useStores';

export function ConnectionSheet(): ReactElement {
  const { title, message } = useDeviceStore(useShallow(describeConnection));
  return (
    <Sheet title={title}>
      <AppText>{message}</AppText>
      <AppText variant="label" color="textSecondary">
        The plugin uses this connection only to send and read patterns. To play the TD-3, route
        Citric’s MIDI output to it in the host.
      </AppText>
      <ConnectionHelp />
    </Sheet>
  );
}
