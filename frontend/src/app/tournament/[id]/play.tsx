export { PlayScreen as default } from '@/screens/tournaments/PlayScreen';
