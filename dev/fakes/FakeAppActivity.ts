import type { AppActivity } from '@/services/plugin/AppActivity';
import type { Unsubscribe } from '@/services/Unsubscribe';

export class FakeAppActivity implements AppActivity {
  private isForeground = true;
  private readonly listeners = new Set<() => void>();

  isActive(): boolean {
    return this.isForeground;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setActive(isActive: boolean): void {
    this.isForeground = isActive;
    this.listeners.forEach((listener) => listener());
  }
}
