export type ExportSource = 'device' | 'savedBank';

export const EXPORT_SOURCE_NAMES: Record<ExportSource, string> = {
  device: 'Device',
  savedBank: 'Saved bank',
};
