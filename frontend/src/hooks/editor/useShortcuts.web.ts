import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Shortcuts } from './useShortcuts';

export const hasKeyboard = matchMedia('(any-pointer: fine)').matches;

/** Chords work while typing, and go by the key's place, so that a Bangla layout changes nothing. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const listen = (event: KeyboardEvent): void => {
      const modifiers = `${event.ctrlKey || event.metaKey ? 'Ctrl+' : ''}${event.altKey ? 'Alt+' : ''}`;
      const handle = shortcuts[modifiers + event.code.replace('NumpadEnter', 'Enter')];
      if (!handle || event.isComposing || document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) handle();
    };
    // On the way down, since a text field stops a key from bubbling.
    window.addEventListener('keydown', listen, true);
    return () => window.removeEventListener('keydown', listen, true);
  }, [focused, shortcuts]);
}
