export { PaperScreen as default } from '@/screens/bank/PaperScreen';
