import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useStores } from '@/hooks/useStores';
import type { Unsubscribe } from '@/services/Unsubscribe';
import type { EditorState } from '@/stores/editorStore';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Like `useEditorStore`, but an edit does not render the caller while its tab is hidden. */
export function useFocusedEditorStore<Value>(selector: (state: EditorState) => Value): Value {
  const { editorStore } = useStores();
  const subscribe = useIsFocused() ? editorStore.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(editorStore.getState()));
}
