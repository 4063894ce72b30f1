import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useSheets } from '@/hooks/useSheets';
import { useEditorStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

export function DamagedStateScreen({
  onDiscard,
}: {
  readonly onDiscard: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const { showSheet } = useSheets();
  const bankName = useEditorStore((state) => state.bank.name);

  const confirmDiscard = (): void =>
    showSheet(
      <ConfirmSheet
        title="Discard the saved patterns?"
        message={`Citric continues with “${bankName}”. The next time you save the project, it replaces what could not be read.`}
        confirmTitle="Discard"
        isDestructive
        onConfirm={onDiscard}
      />,
    );

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <View style={styles.notice}>
        <Notice
          tone="error"
          title="Citric cannot read the saved patterns"
          message="They are damaged or come from a newer version, and they stay in the project unchanged. Update Citric or load another preset."
        >
          <Button title="Discard and continue" style={styles.button} onPress={confirmDiscard} />
        </Notice>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  notice: { width: '100%', maxWidth: 420 },
  button: { flexGrow: 1 },
});
