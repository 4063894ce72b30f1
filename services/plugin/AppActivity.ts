import type { Unsubscribe } from '@/services/Unsubscribe';

/** Whether the app is in the foreground. */
export interface AppActivity {
  isActive(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}
