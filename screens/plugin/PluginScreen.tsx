import type { ReactElement } from 'react';

import { useRootSize } from '@/hooks/useRootSize';
import { useSheets } from '@/hooks/useSheets';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import type { PluginProject } from '@/services/plugin/PluginProject';

import { ConnectionSheet } from './ConnectionSheet';
import { LoadBankSheet } from './LoadBankSheet';
import { MidiOutputSheet } from './MidiOutputSheet';
import { SaveToAppSheet } from './SaveToAppSheet';

/** The editor, with the menu items that stand in for the app's other tabs. */
export function PluginScreen({ project }: { readonly project: PluginProject }): ReactElement {
  const { showSheet } = useSheets();
  // With descriptions, these three rows fill a short view and hide that the menu scrolls.
  const { isShort } = useRootSize();
  return (
    <EditorScreen
      onStatusPress={() => showSheet(<ConnectionSheet />)}
      extraMenuItems={[
        {
          icon: 'folder',
          title: 'Load bank',
          description: isShort ? undefined : 'Copy a saved bank into this project',
          onPress: () => showSheet(<LoadBankSheet project={project} />),
        },
        {
          icon: 'save',
          title: 'Save to Citric',
          description: isShort ? undefined : 'Add this bank to the app',
          onPress: () => showSheet(<SaveToAppSheet />),
        },
        {
          icon: 'radio',
          title: 'MIDI output',
          description: isShort ? undefined : 'Channel and velocity',
          onPress: () => showSheet(<MidiOutputSheet />),
        },
      ]}
    />
  );
}
