import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useDeviceStore, useEditorStore } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';

import { ToolButton, type ToolButtonProps } from './ToolButton';

/** A `ToolButton` that is disabled while a transfer locks the editor. */
export function EditButton({ disabled, ...buttonProps }: ToolButtonProps): ReactElement {
  const isLocked = useEditorStore((state) => state.isLocked);
  return <ToolButton disabled={isLocked || disabled} {...buttonProps} />;
}

export function UndoButton(): ReactElement {
  const undo = useEditorStore((state) => state.undo);
  const canUndo = useEditorStore((state) => state.history.undoEntries.length > 0);
  return <EditButton title="Undo" icon="rotate-ccw" disabled={!canUndo} onPress={undo} />;
}

export function RedoButton(): ReactElement {
  const redo = useEditorStore((state) => state.redo);
  const canRedo = useEditorStore((state) => state.history.redoEntries.length > 0);
  return <EditButton title="Redo" icon="rotate-cw" disabled={!canRedo} onPress={redo} />;
}

export function RestButton(): ReactElement {
  const enterRest = useEditorStore((state) => state.enterRest);
  return (
    <EditButton title="Rest" icon="pause" onPressIn={playSelectionHaptic} onPress={enterRest} />
  );
}

export function TieButton(): ReactElement {
  const enterTie = useEditorStore((state) => state.enterTie);
  return <EditButton title="Tie" icon="link" onPressIn={playSelectionHaptic} onPress={enterTie} />;
}

export function ClearButton(): ReactElement {
  const clearPattern = useEditorStore((state) => state.clearPattern);
  return <EditButton title="Clear" icon="trash-2" onPress={clearPattern} />;
}

/** Reads "Live" while live send writes every edit to the device. */
export function SendButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const isLive = useDeviceStore((state) => state.isLiveSendEnabled);
  return (
    <EditButton
      testID="send-pattern-button"
      title={isLive ? 'Live' : 'Send'}
      label="Send pattern"
      accessibilityHint={
        isLive ? 'Live send is on: every edit is written to the device' : undefined
      }
      icon={isLive ? 'radio' : 'upload'}
      isPrimary
      onPress={onPress}
    />
  );
}

export function AdvanceSwitch(): ReactElement {
  const [isOn, setIsOn] = useSetting('isAdvanceEnabled');
  return (
    <ToolButton
      title="Advance"
      icon={isOn ? 'chevrons-right' : 'map-pin'}
      isOn={isOn}
      onPress={() => setIsOn(!isOn)}
    />
  );
}

export function MonitorSwitch(): ReactElement {
  const [isOn, setIsOn] = useSetting('isMonitorEnabled');
  return (
    <ToolButton
      title="Monitor"
      icon={isOn ? 'headphones' : 'volume-x'}
      isOn={isOn}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
