import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSheets } from '@/hooks/useSheets';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'size'> {
  readonly message: string;
  readonly confirmTitle: string;
  readonly isDestructive?: boolean;
  /** Called after the sheet has closed, so it can open another one. */
  readonly onConfirm: () => void;
  /** Further content below the message. */
  readonly children?: ReactNode;
}

export function ConfirmSheet({
  title,
  size,
  message,
  confirmTitle,
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const confirm = (): void => {
    closeSheet();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      size={size}
      footer={
        <>
          <Button title="Cancel" onPress={closeSheet} />
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            style={styles.confirm}
            onPress={confirm}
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
