import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  readonly message: string;
  /** A second line: the cause, or what to do next. */
  readonly detail?: string;
  readonly tone: 'info' | 'success' | 'error';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export interface ToastState {
  readonly toast: Toast | null;
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }));
}
