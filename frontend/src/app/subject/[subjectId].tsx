export { SubjectScreen as default } from '@/screens/practice/SubjectScreen';
