import { create } from 'zustand';

interface Timed {
  kind: string;
  deadline: number | null;
}

/** How far the server's clock is ahead of the phone's. */
export const clockStore = create(() => ({ offsetMs: 0 }));

export const serverNow = (): number => Date.now() + clockStore.getState().offsetMs;

/** A tournament's deadline is stored in the server's time; any other is in the phone's. */
export const deadlineOnPhone = ({ kind, deadline }: Timed): number =>
  (deadline ?? Infinity) - (kind === 'tournament' ? clockStore.getState().offsetMs : 0);
