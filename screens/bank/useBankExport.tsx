import type { ExportSource } from '@/components/bank/exportSource';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Bank } from '@/domain/bank';
import { useSheets } from '@/hooks/useSheets';
import { useServices, useStores } from '@/hooks/useStores';
import { TransferCancelledError } from '@/services/device/errors';
import { adoptSavedTempos } from '@/services/files/compareBanks';
import {
  createExportedFile,
  type ExportRequest,
  type NamedContent,
  nameDeviceContent,
} from '@/services/files/createExportedFile';

import { useExclusiveTask } from './useExclusiveTask';
import { useLocalSourceName } from './useLocalSourceName';

type ExportBank = (request: ExportRequest, bank: Bank, source: ExportSource) => void;

/** Returns a function that exports `bank` or the device, and offers `bank` if the read fails. */
export function useBankExport(): ExportBank {
  const { fileExchange } = useServices();
  const { deviceStore, settingsStore, toastStore, transportStore } = useStores();
  const { showSheet } = useSheets();
  const runExclusively = useExclusiveTask();
  const localSourceName = useLocalSourceName().toLowerCase();

  /** The plugin shows and plays only the host's tempo, so its files have that tempo too. */
  function applyHostTempo(content: NamedContent): NamedContent {
    const { clockSource, bpm } = transportStore.getState();
    if (clockSource !== 'host') return content;
    return {
      ...content,
      patterns: content.patterns.map((pattern) => ({ ...pattern, tempo: bpm })),
    };
  }

  async function shareContent(request: ExportRequest, content: NamedContent): Promise<void> {
    const { midiChannel, unaccentedVelocity } = settingsStore.getState().settings;
    try {
      const file = createExportedFile(request, applyHostTempo(content), {
        midiChannel,
        unaccentedVelocity,
      });
      await fileExchange.shareFile(file);
    } catch {
      toastStore.getState().showToast({
        tone: 'error',
        message: 'Could not export the file',
        detail: 'Check your free storage and try again.',
      });
    }
  }

  async function exportDevice(request: ExportRequest, bank: Bank): Promise<void> {
    await deviceStore
      .getState()
      .readDeviceBank()
      .then(
        (content) =>
          shareContent(request, nameDeviceContent(adoptSavedTempos(content, bank), new Date())),
        (error: unknown) => {
          if (!(error instanceof TransferCancelledError)) offerSavedBank(request, bank);
        },
      );
  }

  function offerSavedBank(request: ExportRequest, bank: Bank): void {
    showSheet(
      <ConfirmSheet
        title="Device did not answer. Nothing was changed."
        message={`Check the USB cable and try again, or export the ${localSourceName} “${bank.name}”. Its patterns may differ from the device’s.`}
        confirmTitle={`Export ${localSourceName}`}
        onConfirm={() => exportBank(request, bank, 'savedBank')}
      />,
    );
  }

  function exportBank(request: ExportRequest, bank: Bank, source: ExportSource): void {
    void runExclusively(() =>
      source === 'device' ? exportDevice(request, bank) : shareContent(request, bank),
    );
  }

  return exportBank;
}
