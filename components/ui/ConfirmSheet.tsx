import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSheets } from '@/hooks/useSheets';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  readonly title: string;
  readonly message: string;
  readonly confirmTitle: string;
  readonly isDestructive?: boolean;
  /** Called after the sheet has closed, so it can open another one. */
  readonly onConfirm: () => void;
  readonly onCancel?: () => void;
  /** Further content below the message. */
  readonly children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const closeWith = (callback?: () => void) => (): void => {
    closeSheet();
    callback?.();
  };
  return (
    <Sheet
      title={title}
      onDismiss={onCancel}
      footer={
        <>
          <Button title="Cancel" onPress={closeWith(onCancel)} />
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            style={styles.confirm}
            onPress={closeWith(onConfirm)}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
