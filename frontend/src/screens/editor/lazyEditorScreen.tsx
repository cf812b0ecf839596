import { lazy, Suspense, type ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

/**
 * Code that two routes import joins the bundle that every candidate downloads. Behind this one
 * import, the editor's screens and their form libraries stay out of it.
 */
export function lazyEditorScreen(name: keyof typeof import('./screens')): () => ReactElement {
  const Loaded = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return function EditorScreen() {
    return (
      <Suspense
        fallback={
          <Screen title="">
            <Skeleton />
          </Screen>
        }
      >
        <Loaded />
      </Suspense>
    );
  };
}
