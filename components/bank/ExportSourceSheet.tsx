import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';

import { EXPORT_SOURCE_NAMES, type ExportSource } from './exportSource';

interface ExportSourceSheetProps {
  /** What is exported, for example "I-A-3". */
  readonly subject: string;
  /** The display name of the `savedBank` source. */
  readonly localSourceName: string;
  readonly bankName: string;
  readonly onSelect: (source: ExportSource) => void;
}

/** Asks for the source where no export source label is on the screen. */
export function ExportSourceSheet({
  subject,
  localSourceName,
  bankName,
  onSelect,
}: ExportSourceSheetProps): ReactElement {
  return (
    <Sheet title={`Export ${subject} from`}>
      <ListGroup>
        <ActionRow
          icon="layers"
          title={localSourceName}
          description={`“${bankName}”, with all your edits`}
          onPress={() => onSelect('savedBank')}
        />
        <ActionRow
          icon="cpu"
          title={EXPORT_SOURCE_NAMES.device}
          description="The TD-3’s copy, without unsent edits"
          onPress={() => onSelect('device')}
        />
      </ListGroup>
    </Sheet>
  );
}
