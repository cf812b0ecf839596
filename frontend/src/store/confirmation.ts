import { create } from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Pending = Confirmation & { answer: (confirmed: boolean) => void };

export const usePendingConfirmation = create<{ pending?: Pending }>(() => ({}));

/** Asks a yes-or-no question. Dismissing it, or asking another, answers no. */
export function confirm(question: Confirmation): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      usePendingConfirmation.setState({ pending: undefined });
      resolve(confirmed);
    };
    usePendingConfirmation.setState({ pending: { ...question, answer } });
  });
}

export const dismissConfirmation = (): void =>
  usePendingConfirmation.getState().pending?.answer(false);
