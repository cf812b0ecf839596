export { ReviewScreen as default } from '@/screens/tournaments/ReviewScreen';
