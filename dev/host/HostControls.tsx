import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeHost } from './FakeHost';

/** Includes a fractional tempo and tempos outside the app's own range. */
const TEMPOS = [120, 133.33, 200, 45];
const LOOP_RANGE = { start: 0, end: 2 };

/** The host's transport and its project. */
export function HostControls({ host }: { readonly host: FakeHost }): ReactElement {
  const { transport } = host.audioUnits[0];
  const { tempo, isPlaying } = useSyncExternalStore(
    (listener) => transport.subscribe(listener),
    () => transport.getSnapshot(),
  );
  const [isLooping, setIsLooping] = useState(false);
  const [savedProject, setSavedProject] = useState(() => host.saveProject());

  const nextTempo = TEMPOS[(TEMPOS.indexOf(tempo) + 1) % TEMPOS.length];
  const actions: Record<string, () => void> = {
    [isPlaying ? 'Stop host' : 'Start host']: () =>
      host.controlTransport((clock) => (isPlaying ? clock.stop() : clock.start())),
    Rewind: () => host.controlTransport((clock) => clock.seek(0)),
    'Seek to beat 3': () => host.controlTransport((clock) => clock.seek(2)),
    [isLooping ? 'End loop' : 'Loop 2 beats']: () => {
      host.controlTransport((clock) => clock.setLoop(isLooping ? null : LOOP_RANGE));
      setIsLooping(!isLooping);
    },
    'Next tempo': () => host.controlTransport((clock) => clock.setTempo(nextTempo)),
    'Save project': () => setSavedProject(host.saveProject()),
    'Reload project': () => host.loadProject(savedProject),
    'Load damaged project': () => host.loadProject(savedProject.map((state) => state.slice(0, 99))),
  };

  return (
    <View style={styles.controls}>
      <AppText font="monoBold" style={styles.status}>
        Test host · {tempo} BPM
      </AppText>
      {Object.entries(actions).map(([title, runAction]) => (
        <Button key={title} title={title} isCompact onPress={runAction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  status: { width: '100%' },
});
