import { EXPORT_SOURCE_NAMES } from '@/components/bank/exportSource';
import { useTransportStore } from '@/hooks/useStores';

/** Returns the display name of the `savedBank` source. A plugin's bank is in the host's project. */
export function useLocalSourceName(): string {
  const isPlugin = useTransportStore((state) => state.clockSource === 'host');
  return isPlugin ? 'Project bank' : EXPORT_SOURCE_NAMES.savedBank;
}
