import { createStore } from 'zustand';

export type Toast = { message: string; action?: { label: string; onPress(): void } };

export type ToastState = {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  hideToast(): void;
};

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
