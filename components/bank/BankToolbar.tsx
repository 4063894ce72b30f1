import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useRootSize } from '@/hooks/useRootSize';

/** Below this root width the three buttons have no room for their icons. */
const MIN_WIDTH_FOR_ICONS = 375;
const MIN_WIDTH_FOR_ONE_ROW = 740;

interface BankToolbarProps {
  readonly sourceLabel: ReactNode;
  /** Null if the shown bank is the working bank. */
  readonly onOpen: (() => void) | null;
  readonly isExportDisabled: boolean;
  readonly onImport: () => void;
  readonly onExportSqs: () => void;
  readonly onExportMidi: () => void;
}

export function BankToolbar({
  sourceLabel,
  onOpen,
  isExportDisabled,
  onImport,
  onExportSqs,
  onExportMidi,
}: BankToolbarProps): ReactElement {
  const { width } = useRootSize();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS;
  const isOneRow = width >= MIN_WIDTH_FOR_ONE_ROW;
  // In Yoga, growing children make a content-sized row take its parent's whole width.
  const buttonStyle = [styles.button, !isOneRow && styles.growingButton];
  return (
    <View style={[styles.toolbar, isOneRow && styles.oneRow]}>
      <View style={[styles.row, isOneRow && styles.flexible]}>
        {sourceLabel}
        {onOpen && (
          <Button
            title="Open"
            label="Open bank in the editor"
            icon="edit-3"
            variant="primary"
            isCompact
            style={styles.openButton}
            onPress={onOpen}
          />
        )}
      </View>
      <View style={styles.row}>
        <Button
          title="Import"
          icon={hasIcons ? 'download' : undefined}
          isCompact
          style={buttonStyle}
          onPress={onImport}
        />
        <Button
          title="Export .sqs"
          icon={hasIcons ? 'share' : undefined}
          isCompact
          disabled={isExportDisabled}
          style={buttonStyle}
          onPress={onExportSqs}
        />
        <Button
          title="Export .mid"
          accessibilityHint="Exports a zip of 64 MIDI files"
          icon={hasIcons ? 'music' : undefined}
          isCompact
          disabled={isExportDisabled}
          style={buttonStyle}
          onPress={onExportMidi}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  oneRow: { flexDirection: 'row' },
  row: { flexDirection: 'row', gap: 6 },
  flexible: { flex: 1 },
  button: { flexShrink: 1 },
  growingButton: { flexGrow: 1 },
  openButton: { alignSelf: 'center', paddingHorizontal: SPACING.md },
});
