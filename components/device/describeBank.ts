import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { BankMetadata } from '@/domain/bank';

/** Returns for example "Edited just now" or "From device · today 21:40". */
export function describeBank({ source, createdAt, updatedAt }: BankMetadata, now: Date): string {
  if (source === 'device') return `From device · ${formatMoment(createdAt, now)}`;
  if (updatedAt !== createdAt) return `Edited ${formatMoment(updatedAt, now)}`;
  return `${source === 'import' ? 'Imported' : 'Created'} ${formatMoment(createdAt, now)}`;
}

function formatMoment(timestamp: string, now: Date): string {
  if (differenceInMinutes(now, timestamp) === 0) return 'just now';
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return `today ${format(timestamp, 'HH:mm')}`;
  if (dayCount === 1) return `yesterday ${format(timestamp, 'HH:mm')}`;
  return format(timestamp, isSameYear(now, timestamp) ? 'd MMM HH:mm' : 'd MMM yyyy');
}
