import type { ReactElement } from 'react';

import type { MovableControl } from '@/components/editor/editorLayout';
import { ActionRow } from '@/components/ui/ActionRow';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { useSheets } from '@/hooks/useSheets';
import { useEditorStore, useStores, useTransportStore } from '@/hooks/useStores';
import { useTapTempo } from '@/hooks/useTapTempo';

import { RandomSheet } from './RandomSheet';

/** The menu's row for a control that does not fit into the editor's current size. */
export function MovedControlRow({ name }: { readonly name: MovableControl }): ReactElement {
  const { showSheet } = useSheets();
  const editor = useStores().editorStore.getState();
  const isLocked = useEditorStore((state) => state.isLocked);
  const canRedo = useEditorStore((state) => state.history.redoEntries.length > 0);
  const [isMonitorEnabled, setMonitorEnabled] = useSetting('isMonitorEnabled');
  const [isAdvanceEnabled, setAdvanceEnabled] = useSetting('isAdvanceEnabled');
  const bpm = useTransportStore((state) => state.bpm);
  const isHostControlled = useTransportStore((state) => state.clockSource === 'host');
  const tapHandlers = useTapTempo();

  switch (name) {
    case 'random':
      return (
        <ActionRow
          icon="shuffle"
          title="Random"
          disabled={isLocked}
          onPress={() => showSheet(<RandomSheet />)}
        />
      );
    case 'clear':
      return (
        <ActionRow icon="trash-2" title="Clear" disabled={isLocked} onPress={editor.clearPattern} />
      );
    case 'tie':
      return <ActionRow icon="link" title="Tie" disabled={isLocked} onPress={editor.enterTie} />;
    case 'redo':
      return (
        <ActionRow
          icon="rotate-cw"
          title="Redo"
          disabled={isLocked || !canRedo}
          onPress={editor.redo}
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
