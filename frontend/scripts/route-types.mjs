import { expo } from './expo.mjs';

// Expo's way to write .expo/types without a dev server. With them, a link to no route fails tsc.
expo('customize tsconfig.json');
