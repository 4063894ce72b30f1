import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SliderRow } from '@/components/ui/SliderRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ACCENT_VELOCITY } from '@/domain/compilePattern';
import { MIDI_CHANNEL_RANGE, UNACCENTED_VELOCITY_RANGE } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';
import { useDeviceStore, useSettingsStore } from '@/hooks/useStores';

import { SettingsSection } from './SettingsSection';
import { Stepper } from './Stepper';

export function MidiSection(): ReactElement {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const deviceChannel = useDeviceStore((state) => state.identity?.inputChannel ?? null);
  const adoptDeviceChannel = useDeviceStore((state) => state.adoptDeviceChannel);
  const [midiChannel] = useSetting('midiChannel');
  const [isMidiChannelUserSet] = useSetting('isMidiChannelUserSet');
  const [liveSend, setLiveSend] = useSetting('liveSend');
  const [velocity, setVelocity] = useSetting('unaccentedVelocity');

  function setChannel(channel: number): void {
    updateSettings({ midiChannel: channel, isMidiChannelUserSet: true });
  }

  function setFollowsDevice(followsDevice: boolean): void {
    updateSettings({ isMidiChannelUserSet: !followsDevice });
    if (followsDevice) adoptDeviceChannel();
  }

  return (
    <SettingsSection title="MIDI">
      <ListRow
        title="MIDI channel"
        description="Where notes go"
        trailing={
          <Stepper
            label="MIDI channel"
            value={midiChannel}
            {...MIDI_CHANNEL_RANGE}
            onValueChange={setChannel}
          />
        }
      />
      <SwitchRow
        title="Follow the device"
        description={
          deviceChannel === null
            ? 'Use the channel it listens on'
            : `It listens on channel ${deviceChannel}`
        }
        value={!isMidiChannelUserSet}
        onValueChange={setFollowsDevice}
      />
      <SwitchRow
        title="Live send by default"
        description="Turn on when a device connects"
        value={liveSend}
        onValueChange={setLiveSend}
      />
      <SliderRow
        title="Unaccented velocity"
        description={`For .mid files, the plugin and other synths. Accents are ${ACCENT_VELOCITY}.`}
        value={velocity}
        valueText={String(velocity)}
        {...UNACCENTED_VELOCITY_RANGE}
        step={1}
        onValueChange={setVelocity}
      />
    </SettingsSection>
  );
}
