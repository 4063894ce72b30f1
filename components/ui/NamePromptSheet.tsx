import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { validateBankName } from '@/domain/bank';
import { useSheets } from '@/hooks/useSheets';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NamePromptSheetProps {
  readonly title: string;
  readonly message?: string;
  readonly initialName: string;
  readonly confirmTitle: string;
  /** Receives the trimmed, valid name after the sheet has closed. */
  readonly onConfirm: (name: string) => void;
}

/** Asks for a bank name. */
export function NamePromptSheet({
  title,
  message,
  initialName,
  confirmTitle,
  onConfirm,
}: NamePromptSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const [name, setName] = useState(initialName);
  const error = validateBankName(name);

  const confirm = (): void => {
    if (error) return;
    closeSheet();
    onConfirm(name.trim());
  };

  return (
    <Sheet
      title={title}
      hasTextInput
      footer={
        <>
          <Button title="Cancel" onPress={closeSheet} />
          <Button
            title={confirmTitle}
            variant="primary"
            disabled={error !== null}
            style={styles.confirm}
            onPress={confirm}
          />
        </>
      }
    >
      <TextField
        label="Bank name"
        value={name}
        error={error}
        autoCorrect={false}
        onChangeText={setName}
        onSubmitEditing={confirm}
      />
      {message && (
        <AppText variant="label" color="textSecondary">
          {message}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
