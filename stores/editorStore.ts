import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Bank } from '@/domain/bank';
import { DEFAULT_RANDOM_PARAMS } from '@/domain/generator';
import { EMPTY_HISTORY } from '@/domain/history';

import { createBankActions, createPatternView } from './editor/bankActions';
import { createEditCommitter } from './editor/editCommitter';
import type { EditorState } from './editor/editorState';
import { createPatternActions } from './editor/patternActions';
import { createStepActions } from './editor/stepActions';
import type { Monitor } from './monitor';
import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

export { type EditorState, selectEntryIndex, selectPattern } from './editor/editorState';

export type EditorStore = StoreApi<EditorState>;

interface EditorDependencies {
  readonly bank: Bank;
  readonly patternIndex: number;
  readonly toastStore: ToastStore;
  readonly settingsStore: SettingsStore;
  readonly monitor: Monitor;
}

export function createEditorStore({
  bank,
  patternIndex,
  toastStore,
  settingsStore,
  monitor,
}: EditorDependencies): EditorStore {
  return createStore<EditorState>((_set, _get, store) => {
    const committer = createEditCommitter(store, toastStore);
    return {
      ...createPatternView(bank.patterns[patternIndex]),
      bank,
      history: EMPTY_HISTORY,
      lastEdit: null,
      isLocked: false,
      randomParams: DEFAULT_RANDOM_PARAMS,
      isScaleChosen: false,
      ...createBankActions(store, committer),
      ...createStepActions(store, committer, settingsStore, monitor),
      ...createPatternActions(store, committer),
    };
  });
}
