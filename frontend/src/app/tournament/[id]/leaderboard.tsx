export { LeaderboardScreen as default } from '@/screens/tournaments/LeaderboardScreen';
