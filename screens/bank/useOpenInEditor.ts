import { useNavigation } from '@react-navigation/native';

import { useStores } from '@/hooks/useStores';
import type { TabNavigation } from '@/navigation/tabs';

type OpenInEditor = (bankId: string, patternIndex?: number) => Promise<void>;

/** Returns a function that makes a bank the working bank and goes to the Editor tab. */
export function useOpenInEditor(): OpenInEditor {
  const navigation = useNavigation<TabNavigation>();
  const { bankListStore } = useStores();
  return async (bankId, patternIndex) => {
    const isOpen = await bankListStore.getState().openBank(bankId, patternIndex);
    if (isOpen) navigation.navigate('Editor');
  };
}
