/** Keyboard shortcuts, which only a browser has. */
export function useKeys(_onKey: (key: string) => void): void {}
