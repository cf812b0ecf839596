export { SourcesScreen as default } from '@/screens/settings/SourcesScreen';
