/** The first screens get the connection to themselves before the rest of the app is fetched. */
const HEAD_START_MS = 3000;

/** Registers the service worker that lets the app start with no network. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    // A failed registration is tried again at the next start.
    navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(() => undefined);
  }, HEAD_START_MS);
}
