import type { ReactElement } from 'react';

import type { MovableControl } from '@/components/editor/editorLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { useSheets } from '@/hooks/useSheets';
import { useEditorStore, useStores, useTransportStore } from '@/hooks/useStores';
import { useTapTempo } from '@/hooks/useTapTempo';

import { RandomSheet } from './RandomSheet';

/** The menu's row for a control that does not fit into the editor's current size. */
export function MovedControlRow({ name }: { readonly name: MovableControl }): ReactElement {
  const { showSheet, closeSheet } = useSheets();
  const editor = useStores().editorStore.getState();
  const isLocked = useEditorStore((state) => state.isLocked);
  const canRedo = useEditorStore((state) => state.history.redoEntries.length > 0);
  const [isMonitorEnabled, setMonitorEnabled] = useSetting('isMonitorEnabled');
  const [isAdvanceEnabled, setAdvanceEnabled] = useSetting('isAdvanceEnabled');
  const bpm = useTransportStore((state) => state.bpm);
  const isHostControlled = useTransportStore((state) => state.clockSource === 'host');
  const tapHandlers = useTapTempo();

  const getEditProps = (edit: () => void): { disabled: boolean; onPress: () => void } => ({
    disabled: isLocked,
    onPress: () => {
      closeSheet();
      edit();
    },
  });

  switch (name) {
    case 'random':
      return (
        <ListRow
          icon="shuffle"
          title="Random"
          {...getEditProps(() => showSheet(<RandomSheet />))}
        />
      );
    case 'clear':
      return <ListRow icon="trash-2" title="Clear" {...getEditProps(editor.clearPattern)} />;
    case 'tie':
      return <ListRow icon="link" title="Tie" {...getEditProps(editor.enterTie)} />;
    case 'redo':
      return (
        <ListRow
          icon="rotate-cw"
          title="Redo"
          {...getEditProps(editor.redo)}
          disabled={isLocked || !canRedo}
        />
      );
    case 'tap':
      return (
        <ListRow
          icon="activity"
          title="Tap tempo"
          label="Tap tempo"
          value={isHostControlled ? 'Set by the host' : `${bpm} BPM`}
          disabled={isLocked || isHostControlled}
          isDimmed={isLocked}
          {...tapHandlers}
        />
      );
    case 'monitor':
      return (
        <SwitchRow
          icon="headphones"
          title="Monitor"
          value={isMonitorEnabled}
          onValueChange={setMonitorEnabled}
        />
      );
    case 'advance':
      return (
        <SwitchRow
          icon="chevrons-right"
          title="Advance"
          value={isAdvanceEnabled}
          onValueChange={setAdvanceEnabled}
        />
      );
  }
}
