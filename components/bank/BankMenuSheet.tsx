import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceStore } from '@/hooks/useStores';

interface BankMenuSheetProps {
  readonly bankName: string;
  readonly onOpen: () => void;
  readonly onSend: () => void;
  readonly onRename: () => void;
  readonly onSwitch: () => void;
  readonly onCreate: () => void;
  readonly onDelete: () => void;
}

export function BankMenuSheet({
  bankName,
  onOpen,
  onSend,
  onRename,
  onSwitch,
  onCreate,
  onDelete,
}: BankMenuSheetProps): ReactElement {
  const isBusy = useDeviceStore((state) => state.status === 'busy');
  return (
    <Sheet title={bankName}>
      <ListGroup>
        <ActionRow icon="edit-3" title="Open in editor" onPress={onOpen} />
        <ActionRow icon="upload" title="Send bank to device" disabled={isBusy} onPress={onSend} />
        <ActionRow icon="type" title="Rename bank" onPress={onRename} />
        <ActionRow
          icon="trash-2"
          title="Delete bank"
          isDestructive
          disabled={isBusy}
          onPress={onDelete}
        />
      </ListGroup>
      <ListGroup>
        <ActionRow icon="folder" title="Switch bank" hasChevron onPress={onSwitch} />
        <ActionRow icon="plus" title="New bank" disabled={isBusy} onPress={onCreate} />
      </ListGroup>
    </Sheet>
  );
}
