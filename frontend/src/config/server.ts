import Constants from 'expo-constants';

const DEV_SERVER_PORT = 3000;
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** The address set at build time, or in development the computer that serves the bundle. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:${DEV_SERVER_PORT}`
).replace(/\/+$/, '');
