/** The server that served the page, unless another was set at build time. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_API_URL || window.location.origin
).replace(/\/+$/, '');
