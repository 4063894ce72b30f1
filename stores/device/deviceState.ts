import type { Bank, BankContent } from '@/domain/bank';
import type { FailureText } from '@/services/device/describeFailure';
import type { ConnectionError, ConnectionStatus } from '@/services/device/DeviceConnection';
import type { DeviceIdentity } from '@/services/device/identifyDevice';
import type { RecoveryKind } from '@/services/device/interruptedSend';
import type { PortPair } from '@/services/device/ports';
import type { BankSendPlan } from '@/services/device/sendBank';
import type { TransferStep } from '@/services/device/Transfer';
import type { MidiPortInfo } from '@/services/MidiPort';

export type DeviceStatus = ConnectionStatus | 'busy';

export type TransferKind = 'backup' | 'read' | 'sendPattern' | 'sendBank' | RecoveryKind;

export interface Progress extends TransferStep {
  readonly kind: TransferKind;
  readonly isCancelling: boolean;
}

export interface TransferFailure extends FailureText {
  /** True if the next actions are Resume and Restore. */
  readonly offersRecovery: boolean;
  readonly retry?: () => void;
}

export interface InterruptedSendSummary {
  readonly bankName: string;
  readonly backupName: string;
  /** False once a read has shown that the device changed after the interruption. */
  readonly canRecover: boolean;
}

export interface DeviceData {
  readonly status: DeviceStatus;
  /** Non-null exactly while `status` is `connected` or `busy`. */
  readonly identity: DeviceIdentity | null;
  readonly connectionError: ConnectionError | null;
  readonly ports: readonly MidiPortInfo[];
  readonly portPair: PortPair | null;
  readonly isBluetoothDenied: boolean;
  readonly isLiveSendEnabled: boolean;
  /** Non-null while a transfer locks the editor. Live send never sets it. */
  readonly progress: Progress | null;
  /** The last transfer's failure, until it is dismissed or another transfer starts. */
  readonly failure: TransferFailure | null;
  readonly interruptedSend: InterruptedSendSummary | null;
}

/** Unless stated otherwise, an action reports its own outcome and never rejects. */
export interface ConnectionActions {
  reconnect(): Promise<void>;
  selectInput(input: MidiPortInfo | null): Promise<void>;
  selectOutput(output: MidiPortInfo | null): Promise<void>;
  showBluetoothPicker(): Promise<void>;
  /** Uses the device's input channel now and on later connections. */
  adoptDeviceChannel(): void;
}

export interface TransferActions {
  backUpBank(name: string): Promise<void>;
  /** Rejects without a toast; with `TransferCancelledError` after `cancelTransfer`. */
  readDeviceBank(): Promise<BankContent>;
  /** Sends the editor's open pattern to its address. */
  sendPattern(): Promise<void>;
  /** Reads the device, then calls `onPrepared` with the plan for the user to confirm. */
  prepareBankSend(bank: Bank, onPrepared: (plan: BankSendPlan) => void): Promise<void>;
  sendBank(plan: BankSendPlan): Promise<void>;
  cancelTransfer(): void;
  dismissFailure(): void;
}

export interface RecoveryActions {
  resumeSend(): Promise<void>;
  restoreBackup(): Promise<void>;
  /** Withdraws both offers. The safety backup stays. */
  dismissInterruptedSend(): Promise<void>;
}

export interface DeviceState
  extends DeviceData, ConnectionActions, TransferActions, RecoveryActions {
  setLiveSendEnabled(isEnabled: boolean): void;
  dispose(): void;
}
