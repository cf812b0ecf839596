export { NotFoundScreen as default } from '@/screens/boot/BootScreens';
