import type { DeviceConfiguration } from '@/formats/sysex';

import { DeviceError } from './errors';
import { isTd3Name } from './ports';
import type { Td3Client } from './Td3Client';

export type DeviceModel = 'TD-3' | 'TD-3-MO';

export interface DeviceIdentity {
  /** As reported. A TD-3-MO can report "TD-3". */
  readonly productName: string;
  readonly model: DeviceModel;
  readonly firmwareVersion: string;
  /** 1..16, or null if the device did not report its configuration. */
  readonly inputChannel: number | null;
  readonly accentThreshold: number | null;
}

/** Rejects with `DeviceError` unless a TD-3 or TD-3-MO answers. */
export async function identifyDevice(client: Td3Client): Promise<DeviceIdentity> {
  const productName = await client.readProductName();
  if (!isTd3Name(productName)) {
    throw new DeviceError('invalidReply', `productName "${productName}" is not a TD-3`);
  }
  const firmwareVersion = await client.readFirmwareVersion();
  const configuration = await readOptionalConfiguration(client);
  const isMo = productName.endsWith('-MO') || firmwareVersion.startsWith('2.');
  return {
    productName,
    model: isMo ? 'TD-3-MO' : 'TD-3',
    firmwareVersion,
    inputChannel: configuration?.inputChannel ?? null,
    accentThreshold: configuration?.accentThreshold ?? null,
  };
}

async function readOptionalConfiguration(client: Td3Client): Promise<DeviceConfiguration | null> {
  try {
    return await client.readConfiguration();
  } catch (error) {
    if (error instanceof DeviceError && error.reason !== 'disconnected') return null;
    throw error;
  }
}
