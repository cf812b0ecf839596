import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Plain key presses on this screen, unless they belong to a field, a dialog or the browser. */
export function useKeys(onKey: (key: string) => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const listen = (event: KeyboardEvent): void => {
      const typing = (event.target as Element).matches('input, textarea');
      const modified = event.altKey || event.ctrlKey || event.metaKey;
      if (!typing && !modified && !document.querySelector('[aria-modal]')) onKey(event.key);
    };
    window.addEventListener('keydown', listen);
    return () => window.removeEventListener('keydown', listen);
  }, [focused, onKey]);
}
