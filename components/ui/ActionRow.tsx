import type { ReactElement } from 'react';

import { useSheets } from '@/hooks/useSheets';

import { ListRow, type ListRowProps } from './ListRow';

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
