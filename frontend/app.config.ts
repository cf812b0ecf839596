import type { ExpoConfig } from 'expo/config';

const BRAND = '#5A55D9';
const APP_ID = 'app.medha.candidate';

const config: ExpoConfig = {
  name: 'Medha',
  slug: 'medha',
  version: '0.1.0',
  // Google's sign-in returns to the app's id.
  scheme: ['medha', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Records come back by sync, and the token must stay on the phone.
    allowBackup: false,
    // Without it, Android 12 and later may hold a reminder until the tournament has begun.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
    },
  },
  web: { output: 'single', lang: 'bn', favicon: './assets/icon.png' },
  plugins: [
    // First, so that it has the last word.
    './plugins/phonePermissions',
    // In a browser each route's code is fetched when it is first opened.
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-localization',
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND }],
    'expo-sqlite',
    '@config-plugins/react-native-pdf',
  ],
  experiments: { baseUrl: '/app', typedRoutes: true },
};

export default config;
