export { ReadScreen as default } from '@/screens/bank/ReadScreen';
