import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatternPreview } from '@/components/editor/PatternPreview';
import { RootNotePicker } from '@/components/editor/RootNotePicker';
import { ScaleChips } from '@/components/editor/ScaleChips';
import { PlayButton } from '@/components/transport/PlayButton';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { SliderRow } from '@/components/ui/SliderRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/layout';
import { useSheetShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useRootSize } from '@/hooks/useRootSize';
import { useEditorStore, useStores } from '@/hooks/useStores';

const PROBABILITIES = [
  { name: 'density', title: 'Density' },
  { name: 'octaveJump', title: 'Octave jumps' },
  { name: 'glide', title: 'Glide' },
] as const;

function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 31);
}

export function RandomSheet(): ReactElement {
  const { width, isWide, isShort } = useRootSize();
  const isNarrow = width < 360;
  const params = useEditorStore((state) => state.randomParams);
  const canUndo = useEditorStore((state) => state.history.undoEntries.length > 0);
  const { updateRandomParams, generatePattern, undo } = useStores().editorStore.getState();
  useSheetShortcuts();
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <Sheet
      title="Random"
      size="large"
      footer={
        <>
          <View style={styles.play}>
            <PlayButton />
          </View>
          <Button
            title="Undo"
            icon={isNarrow ? undefined : 'rotate-ccw'}
            disabled={!canUndo}
            onPress={undo}
          />
          <Button
            title="Generate"
            icon="shuffle"
            variant="primary"
            style={styles.generate}
            onPress={() => generatePattern(createSeed())}
          />
        </>
      }
    >
      <View style={[styles.columns, isWide && styles.wideColumns]}>
        <View style={columnStyle}>
          <PatternPreview height={isShort ? 48 : 68} />
          <ScaleChips
            scale={params.scale}
            onScaleChange={(scale) => updateRandomParams({ scale })}
          />
          {!isShort && <SectionLabel>Root note</SectionLabel>}
          <RootNotePicker
            root={params.root}
            onRootChange={(root) => updateRandomParams({ root })}
          />
        </View>
        <ListGroup style={isWide && styles.wideColumn}>
          {PROBABILITIES.map(({ name, title }) => {
            const percentage = Math.round(params[name] * 100);
            return (
              <SliderRow
                key={name}
                title={title}
                value={percentage}
                valueText={`${percentage}%`}
                min={0}
                max={100}
                step={1}
                isInline={isShort}
                onValueChange={(value) => updateRandomParams({ [name]: value / 100 })}
              />
            );
          })}
          <SwitchRow
            title="Accent on beats"
            value={params.beatAccents}
            onValueChange={(beatAccents) => updateRandomParams({ beatAccents })}
          />
        </ListGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.md },
  wideColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  column: { gap: 6 },
  wideColumn: { flex: 1 },
  play: { width: 52 },
  generate: { flex: 1 },
});
