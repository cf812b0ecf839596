export { ResultScreen as default } from '@/screens/quiz/ResultScreen';
