import type { ReactElement } from 'react';

import { Stepper } from '@/components/settings/Stepper';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SliderRow } from '@/components/ui/SliderRow';
import { ACCENT_VELOCITY, getDeviceVelocity } from '@/domain/compilePattern';
import { MIDI_CHANNEL_RANGE, UNACCENTED_VELOCITY_RANGE } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';
import { useDeviceStore } from '@/hooks/useStores';
import type { DeviceIdentity } from '@/services/device/identifyDevice';

/** These two settings belong to the instance and are saved with the project. */
export function MidiOutputSheet(): ReactElement {
  const [channel, setChannel] = useSetting('midiChannel');
  const [velocity, setVelocity] = useSetting('unaccentedVelocity');
  const identity = useDeviceStore((state) => state.identity);
  return (
    <Sheet title="MIDI output">
      <ListGroup>
        <ListRow
          title="MIDI channel"
          description={describeChannel(identity)}
          trailing={
            <Stepper
              label="MIDI channel"
              value={channel}
              {...MIDI_CHANNEL_RANGE}
              onValueChange={setChannel}
            />
          }
        />
        <SliderRow
          title="Unaccented velocity"
          description={describeVelocity(identity)}
          value={velocity}
          valueText={String(velocity)}
          {...UNACCENTED_VELOCITY_RANGE}
          step={1}
          onValueChange={setVelocity}
        />
      </ListGroup>
    </Sheet>
  );
}

function describeChannel(identity: DeviceIdentity | null): string {
  if (identity?.inputChannel == null) return 'Saved with this project';
  return `Your ${identity.model} listens on ${identity.inputChannel}`;
}

function describeVelocity(identity: DeviceIdentity | null): string {
  const deviceVelocity = getDeviceVelocity(identity?.accentThreshold ?? null);
  if (identity?.accentThreshold == null) {
    return `Accents are ${ACCENT_VELOCITY}. To play a TD-3, use ${deviceVelocity}.`;
  }
  return `Use ${deviceVelocity} for your ${identity.model}: it accents above ${identity.accentThreshold}.`;
}
