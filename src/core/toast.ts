import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

interface ToastState {
  toast: Toast | null;
  /** The number of open modals, each of which covers the root view and shows the toast itself. */
  modalCount: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, modalCount: 0 }));

/** Returns the function to call when the modal closes. */
export function registerModal(): () => void {
  useToastStore.setState(({ modalCount }) => ({ modalCount: modalCount + 1 }));
  return () => useToastStore.setState(({ modalCount }) => ({ modalCount: modalCount - 1 }));
}

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
