import type { ReactNode } from 'react';

export interface SwipeAreaProps {
  /** 1 for the next question, −1 for the previous one. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

export const SWIPE_DISTANCE = 64;
