export { TournamentScreen as default } from '@/screens/tournaments/TournamentScreen';
