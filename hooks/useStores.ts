import { use } from 'react';
import { useStore } from 'zustand';

import { RootContext } from '@/contexts/RootContext';
import type { Services } from '@/services/Services';
import type { BankListState } from '@/stores/bankListStore';
import type { Stores } from '@/stores/createStores';
import type { DeviceState } from '@/stores/deviceStore';
import type { EditorState } from '@/stores/editorStore';
import type { SettingsState } from '@/stores/settingsStore';
import type { TransportState } from '@/stores/transportStore';

function useRoot(): { services: Services; stores: Stores } {
  const root = use(RootContext);
  if (!root) throw new Error('RootContext has no value: render the component inside AppShell.');
  return root;
}

export function useServices(): Services {
  return useRoot().services;
}

/** Returns the stores without subscribing to them, for event handlers. */
export function useStores(): Stores {
  return useRoot().stores;
}

export function useEditorStore<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useStores().editorStore, selector);
}

export function useTransportStore<Value>(selector: (state: TransportState) => Value): Value {
  return useStore(useStores().transportStore, selector);
}

export function useDeviceStore<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useStores().deviceStore, selector);
}

export function useBankListStore<Value>(selector: (state: BankListState) => Value): Value {
  return useStore(useStores().bankListStore, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settingsStore, selector);
}
