import type { ColorName } from '@/constants/colors';

import type { IconName } from './Icon';

/** Each tone has an icon, so that color never carries the meaning alone. */
export const TONES = {
  info: { icon: 'info', color: 'tint' },
  success: { icon: 'check-circle', color: 'success' },
  warning: { icon: 'alert-triangle', color: 'warning' },
  error: { icon: 'alert-circle', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export type Tone = keyof typeof TONES;
