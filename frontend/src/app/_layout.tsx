export { CrashScreen as ErrorBoundary } from '@/screens/boot/BootScreens';
export { RootLayout as default } from '@/screens/boot/RootLayout';
