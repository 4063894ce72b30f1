import { ExportSourceSheet } from '@/components/bank/ExportSourceSheet';
import { formatPatternAddress } from '@/domain/pattern';
import { useSheets } from '@/hooks/useSheets';
import { useStores } from '@/hooks/useStores';
import type { ExportRequest } from '@/services/files/createExportedFile';

import { useBankExport } from './useBankExport';
import { useLocalSourceName } from './useLocalSourceName';

export interface FileExport {
  exportPatternMidi(patternIndex: number): void;
  exportPatternSeq(patternIndex: number): void;
  exportBankSqs(): void;
  exportBankMidi(): void;
}

/**
 * The exports of the editor's menu. The editor shows no export source label, so while a device
 * is connected the user chooses between it and the working bank.
 */
export function useFileExport(): FileExport {
  const { deviceStore, editorStore } = useStores();
  const { showSheet } = useSheets();
  const exportBank = useBankExport();
  const localSourceName = useLocalSourceName();

  function requestExport(request: ExportRequest): void {
    const { bank } = editorStore.getState();
    if (deviceStore.getState().status !== 'connected') {
      exportBank(request, bank, 'savedBank');
      return;
    }
    showSheet(
      <ExportSourceSheet
        subject={
          'patternIndex' in request ? formatPatternAddress(request.patternIndex) : 'all patterns'
        }
        localSourceName={localSourceName}
        bankName={bank.name}
        onSelect={(source) => exportBank(request, bank, source)}
      />,
    );
  }

  return {
    exportPatternMidi: (patternIndex) => requestExport({ kind: 'patternMidi', patternIndex }),
    exportPatternSeq: (patternIndex) => requestExport({ kind: 'patternSeq', patternIndex }),
    exportBankSqs: () => requestExport({ kind: 'bankSqs' }),
    exportBankMidi: () => requestExport({ kind: 'bankMidi' }),
  };
}
