export { TabsLayout as default } from '@/screens/boot/TabsLayout';
