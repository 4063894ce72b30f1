import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';

import { ActionRow } from './ActionRow';
import { EXPORT_SOURCE_NAMES, type ExportSource } from './exportSource';

interface ExportSourceSheetProps {
  /** What is exported, for example "I-A-3". */
  readonly subject: string;
  readonly bankName: string;
  readonly onSelect: (source: ExportSource) => void;
}

/** Asks for the source where no export source label is on the screen. */
export function ExportSourceSheet({
  subject,
  bankName,
  onSelect,
}: ExportSourceSheetProps): ReactElement {
  return (
    <Sheet title={`Export ${subject} from`}>
      <ListGroup>
        <ActionRow
          icon="layers"
          title={EXPORT_SOURCE_NAMES.savedBank}
          description={`“${bankName}”, as you see it in the editor`}
          onPress={() => onSelect('savedBank')}
        />
        <ActionRow
          icon="cpu"
          title={EXPORT_SOURCE_NAMES.device}
          description="What the TD-3 holds now, without edits that you have not sent"
          onPress={() => onSelect('device')}
        />
      </ListGroup>
    </Sheet>
  );
}
