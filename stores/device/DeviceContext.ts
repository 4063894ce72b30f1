import type { DeviceConnection } from '@/services/device/DeviceConnection';
import type { TransferStorage } from '@/services/device/Transfer';

import type { EditorStore } from '../editorStore';
import type { Toast } from '../toastStore';
import type { DeviceData } from './deviceState';

/** What the parts of the device store share. */
export interface DeviceContext {
  readonly connection: DeviceConnection;
  readonly storage: TransferStorage;
  readonly editorStore: EditorStore;
  getData(): DeviceData;
  /** Also derives `status` and `identity`. */
  setData(changes: Partial<DeviceData>): void;
  showToast(toast: Toast): void;
}
