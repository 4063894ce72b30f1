import { SendBankSheet } from '@/components/device/SendBankSheet';
import type { Bank } from '@/domain/bank';
import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore } from '@/hooks/useStores';

import { useConnectedAction } from './useConnectedAction';

/** Returns a function that compares `bank` with the device and asks before it sends the changes. */
export function useSendBank(): (bank: Bank) => void {
  const { showSheet } = useSheets();
  const prepareBankSend = useDeviceStore((state) => state.prepareBankSend);
  const runWhenConnected = useConnectedAction();
  return (bank) =>
    runWhenConnected('Send bank', () => {
      void prepareBankSend(bank, (plan) => showSheet(<SendBankSheet plan={plan} />));
    });
}
