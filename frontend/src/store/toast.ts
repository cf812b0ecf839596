import { create } from 'zustand';

interface Toast {
  message: string;
  tone?: 'wrong';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

/** Shows a passing message, in place of any earlier one. */
export const showToast = (message: string, options?: Omit<Toast, 'message'>): void =>
  useToast.setState({ toast: { message, ...options } });

export const hideToast = (): void => useToast.setState({ toast: undefined });
