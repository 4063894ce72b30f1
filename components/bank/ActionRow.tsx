import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useSheets } from '@/hooks/useSheets';

interface ActionRowProps extends ListRowProps {
  /** Called after the sheet has closed, so it can open another one. */
  readonly onPress: () => void;
}

/** A row that closes the sheet around it. */
export function ActionRow({ onPress, ...rowProps }: ActionRowProps): ReactElement {
  const { closeSheet } = useSheets();
  const handlePress = (): void => {
    closeSheet();
    onPress();
  };
  return <ListRow {...rowProps} onPress={handlePress} />;
}
