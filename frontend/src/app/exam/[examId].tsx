export { ExamScreen as default } from '@/screens/bank/ExamScreen';
