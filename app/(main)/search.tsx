export { ResultsScreen as default } from '@/screens/guest/search/ResultsScreen';
