import { useRef, type ReactElement } from 'react';

import { SWIPE_DISTANCE, type SwipeAreaProps } from './swipe';

function scrollsSideways(element: Element | null): boolean {
  if (!element) return false;
  const scrolls =
    element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto';
  return scrolls || scrollsSideways(element.parentElement);
}

/** Plain touch events, which keep the gesture and animation libraries out of the browser's download. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={({ touches, target }) => {
        start.current =
          touches.length === 1 && !scrollsSideways(target as Element) ? touches[0] : undefined;
      }}
      onTouchEnd={({ changedTouches }) => {
        const end = changedTouches[0];
        if (!start.current || !end) return;
        const across = end.clientX - start.current.clientX;
        const down = end.clientY - start.current.clientY;
        if (Math.abs(across) >= Math.max(SWIPE_DISTANCE, 2 * Math.abs(down)))
          onSwipe(across < 0 ? 1 : -1);
      }}
    >
      {children}
    </div>
  );
}
