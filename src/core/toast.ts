import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
