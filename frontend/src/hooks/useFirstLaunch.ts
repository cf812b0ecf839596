import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { usePreferences } from './usePreferences';

/** The screen that must come before the rest of the app, if there is one. */
export function useFirstLaunchStep(): '/welcome' | '/targets' | null {
  const { welcomed, targets } = usePreferences();
  if (!welcomed) return '/welcome';
  return targets.length === 0 ? '/targets' : null;
}

/** Keeps the candidate on that step, at first launch and after a sign-out, and leaves it for Home. */
export function useFirstLaunchGuard(): void {
  const step = useFirstLaunchStep();
  const path = usePathname();
  useEffect(() => {
    if (path === step || path.startsWith('/sign-in')) return;
    if (!step && path !== '/welcome' && path !== '/targets') return;
    if (router.canDismiss()) router.dismissAll();
    router.replace(step ?? '/');
  }, [step, path]);
}
