import { createContext } from 'react';

/** How much of the bottom edge scrolling content must stay clear of: the home bar, a glass tab bar. */
export const BottomClearance = createContext(0);
