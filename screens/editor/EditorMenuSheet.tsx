import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import type { EditorLayout } from '@/components/editor/editorLayout';
import { ActionRow } from '@/components/ui/ActionRow';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { isNoteStep } from '@/domain/pattern';
import { formatNoteName, getNoteNumber } from '@/domain/pitch';
import { useSheets } from '@/hooks/useSheets';
import { useEditorStore } from '@/hooks/useStores';
import { useFileExport } from '@/screens/bank/useFileExport';
import { selectPattern } from '@/stores/editorStore';

import { MovedControlRow } from './MovedControlRow';
import { ShortcutsSheet } from './ShortcutsSheet';
import { TripletRow } from './TripletRow';

export interface EditorMenuItem {
  readonly icon: IconName;
  readonly title: string;
  readonly description?: string;
  /** Called after the menu has closed. */
  readonly onPress: () => void;
}

interface EditorMenuSheetProps {
  readonly layoutStore: StoreApi<Pick<EditorLayout, 'menuControls'>>;
  readonly extraItems: readonly EditorMenuItem[];
}

export function EditorMenuSheet({ layoutStore, extraItems }: EditorMenuSheetProps): ReactElement {
  const { showSheet } = useSheets();
  const { menuControls } = useStore(layoutStore);
  const patternIndex = useEditorStore((state) => state.patternIndex);
  const { exportPatternMidi, exportPatternSeq, exportBankMidi, exportBankSqs } = useFileExport();

  const exportItems: EditorMenuItem[] = [
    {
      icon: 'music',
      title: 'Export pattern as .mid',
      onPress: () => exportPatternMidi(patternIndex),
    },
    {
      icon: 'file',
      title: 'Export pattern as .seq',
      onPress: () => exportPatternSeq(patternIndex),
    },
    { icon: 'archive', title: 'Export bank as .mid files', onPress: exportBankMidi },
    { icon: 'share', title: 'Export bank as .sqs', onPress: exportBankSqs },
  ];
  const helpItems: EditorMenuItem[] = [
    { icon: 'command', title: 'Keyboard shortcuts', onPress: () => showSheet(<ShortcutsSheet />) },
  ];

  return (
    <Sheet title="Menu">
      {extraItems.length > 0 && <MenuGroup items={extraItems} />}
      {menuControls.length > 0 && (
        <ListGroup>
          {menuControls.map((name) => (
            <MovedControlRow key={name} name={name} />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <TransposeRow />
        <TripletRow />
      </ListGroup>
      <MenuGroup items={exportItems} />
      <MenuGroup items={helpItems} />
    </Sheet>
  );
}

function MenuGroup({ items }: { readonly items: readonly EditorMenuItem[] }): ReactElement {
  return (
    <ListGroup>
      {items.map((item) => (
        <ActionRow key={item.title} {...item} />
      ))}
    </ListGroup>
  );
}

/** Names the first note, since the menu covers the roll. */
function TransposeRow(): ReactElement {
  const transposePattern = useEditorStore((state) => state.transposePattern);
  const isLocked = useEditorStore((state) => state.isLocked);
  const firstNote = useEditorStore((state) => selectPattern(state).notes.find(isNoteStep));
  return (
    <ListRow
      icon="sliders"
      title="Transpose"
      description={firstNote && `Starts on ${formatNoteName(getNoteNumber(firstNote))}`}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="minus"
            label="Transpose down"
            disabled={isLocked}
            onPress={() => transposePattern(-1)}
          />
          <IconButton
            icon="plus"
            label="Transpose up"
            disabled={isLocked}
            onPress={() => transposePattern(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
