/** Handlers by chord: `Ctrl+Enter`, `Alt+Digit1`. */
export type Shortcuts = Record<string, () => unknown>;

export const hasKeyboard = false as boolean;

export function useShortcuts(_shortcuts: Shortcuts): void {}
