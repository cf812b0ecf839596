export { TargetsScreen as default } from '@/screens/onboarding/TargetsScreen';
