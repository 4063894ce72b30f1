import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { MAX_TEMPO, MIN_TEMPO, parseTempo, TEMPO_INCREMENT } from '@/domain/tempo';
import { useSheets } from '@/hooks/useSheets';
import { useStores } from '@/hooks/useStores';
import { useTapTempo } from '@/hooks/useTapTempo';

export function TempoSheet(): ReactElement {
  const { closeSheet } = useSheets();
  const { transportStore } = useStores();
  const { setBpm } = transportStore.getState();
  const getBpm = (): number => transportStore.getState().bpm;
  const [text, setText] = useState(() => String(getBpm()));
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function adjustTempo(offset: number): void {
    setBpm((parseTempo(text) ?? getBpm()) + offset);
    changeText(String(getBpm()));
  }

  const tapHandlers = useTapTempo(() => changeText(String(getBpm())));

  function submit(): void {
    const bpm = parseTempo(text);
    if (bpm === null) {
      setError(`Enter a number. The tempo is still ${getBpm()} BPM.`);
      return;
    }
    setBpm(bpm);
    closeSheet();
  }

  return (
    <Sheet
      title="Tempo"
      hasTextInput
      footer={
        <View style={styles.buttons}>
          <Button title="−5" label="5 BPM slower" onPress={() => adjustTempo(-TEMPO_INCREMENT)} />
          <Button title="+5" label="5 BPM faster" onPress={() => adjustTempo(TEMPO_INCREMENT)} />
          <Button title="Tap" label="Tap tempo" {...tapHandlers} />
          <Button
            title="Set"
            label="Set tempo"
            variant="primary"
            style={styles.set}
            onPress={submit}
          />
        </View>
      }
    >
      <TextField
        label={`BPM, ${MIN_TEMPO} to ${MAX_TEMPO}`}
        value={text}
        error={error}
        inputMode="numeric"
        style={styles.input}
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.monoBold, fontSize: 28, textAlign: 'center' },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  set: { flexGrow: 1 },
});
