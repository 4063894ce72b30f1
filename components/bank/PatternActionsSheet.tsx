import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { ROLL_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatPatternAddress, getPatternIndex, type Pattern } from '@/domain/pattern';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useRootSize } from '@/hooks/useRootSize';
import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore } from '@/hooks/useStores';

import { describePattern } from './describePattern';
import type { ExportSource } from './exportSource';
import { MiniRoll } from './MiniRoll';

const PREVIEW_HEIGHT = 72;

interface PatternActionsSheetProps {
  readonly pattern: Pattern;
  readonly exportSource: ExportSource;
  readonly differsFromDevice: boolean;
  readonly onOpen: () => void;
  readonly onDuplicate: () => void;
  readonly onExportMidi: () => void;
  readonly onExportSeq: () => void;
}

function describeSource(source: ExportSource, differsFromDevice: boolean): string {
  if (source === 'savedBank') return 'From the saved bank';
  return differsFromDevice ? 'The device’s version, not this one' : 'From the device';
}

export function PatternActionsSheet({
  pattern,
  exportSource,
  differsFromDevice,
  onOpen,
  onDuplicate,
  onExportMidi,
  onExportSeq,
}: PatternActionsSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const { isShort } = useRootSize();
  const isBusy = useDeviceStore((state) => state.status === 'busy');
  const [previewSize, handlePreviewLayout] = useMeasuredSize();
  const exportProps = {
    description: describeSource(exportSource, differsFromDevice),
    disabled: isBusy && exportSource === 'device',
  };

  const handleOpen = (): void => {
    closeSheet();
    onOpen();
  };

  return (
    <Sheet
      title={`Pattern ${formatPatternAddress(getPatternIndex(pattern))}`}
      size={isShort ? 'large' : 'regular'}
      footer={
        <Button
          title="Open in editor"
          icon="edit-3"
          variant="primary"
          style={styles.flexible}
          onPress={handleOpen}
        />
      }
    >
      <View style={[styles.content, isShort && styles.sideBySide]}>
        <View style={[styles.preview, isShort && styles.flexible]}>
          <View style={styles.roll} onLayout={handlePreviewLayout}>
            {previewSize && <MiniRoll pattern={pattern} {...previewSize} noteHeight={5} />}
          </View>
          <AppText variant="label" style={styles.summary}>
            {`${describePattern(pattern)}, ${pattern.tempo} BPM`}
          </AppText>
        </View>
        <ListGroup style={isShort && styles.flexible}>
          <ActionRow icon="copy" title="Duplicate pattern" hasChevron onPress={onDuplicate} />
          <ActionRow
            icon="music"
            title="Export pattern as .mid"
            {...exportProps}
            onPress={onExportMidi}
          />
          <ActionRow
            icon="share"
            title="Export pattern as .seq"
            {...exportProps}
            onPress={onExportSeq}
          />
        </ListGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  flexible: { flex: 1 },
  preview: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: ROLL_COLORS.panel,
  },
  roll: { height: PREVIEW_HEIGHT, flexGrow: 1 },
  summary: { color: ROLL_COLORS.label },
});
