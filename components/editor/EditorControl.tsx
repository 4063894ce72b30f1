import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceStatusPill } from '@/components/device/DeviceStatusPill';
import { PlayButton } from '@/components/transport/PlayButton';
import { StepsField } from '@/components/transport/StepsField';
import { BpmField, TapButton } from '@/components/transport/TempoControls';
import { IconButton } from '@/components/ui/IconButton';

import {
  AdvanceSwitch,
  ClearButton,
  EditButton,
  MonitorSwitch,
  RedoButton,
  RestButton,
  SendButton,
  TieButton,
  UndoButton,
} from './EditButtons';
import type { ControlName } from './editorLayout';
import { GroupSelector, SectionSelector, SlotSelector } from './PatternSelectors';
import { PatternButton, PatternTitle } from './PatternTitle';

/** What the controls ask of the screen around them. */
export interface EditorHandlers {
  readonly showMenu: () => void;
  readonly showPatternSheet: () => void;
  readonly showRandomSheet: () => void;
  readonly showTempoSheet: () => void;
  readonly showStepsSheet: () => void;
  readonly showDevice?: () => void;
  readonly sendPattern: () => void;
}

interface EditorControlProps {
  readonly name: ControlName;
  readonly handlers: EditorHandlers;
}

export function EditorControl({ name, handlers }: EditorControlProps): ReactElement | null {
  switch (name) {
    case 'title':
      return <PatternTitle />;
    case 'patternButton':
      return <PatternButton onPress={handlers.showPatternSheet} />;
    case 'status':
    case 'compactStatus':
      return (
        <View style={styles.trailing}>
          <DeviceStatusPill isCompact={name === 'compactStatus'} onPress={handlers.showDevice} />
        </View>
      );
    case 'menu':
      return (
        <View style={styles.trailing}>
          <IconButton icon="more-horizontal" label="Menu" onPress={handlers.showMenu} />
        </View>
      );
    case 'play':
      return <PlayButton />;
    case 'tap':
      return <TapButton />;
    case 'bpm':
      return <BpmField onHold={handlers.showTempoSheet} />;
    case 'steps':
      return <StepsField onHold={handlers.showStepsSheet} />;
    case 'monitor':
      return <MonitorSwitch />;
    case 'group':
      return <GroupSelector />;
    case 'section':
      return <SectionSelector />;
    case 'slot':
      return <SlotSelector />;
    case 'random':
      return <EditButton title="Random" icon="shuffle" onPress={handlers.showRandomSheet} />;
    case 'clear':
      return <ClearButton />;
    case 'undo':
      return <UndoButton />;
    case 'redo':
      return <RedoButton />;
    case 'rest':
      return <RestButton />;
    case 'tie':
      return <TieButton />;
    case 'advance':
      return <AdvanceSwitch />;
    case 'send':
      return <SendButton onPress={handlers.sendPattern} />;
    case 'spacer':
      return null;
  }
}

const styles = StyleSheet.create({
  trailing: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
});
