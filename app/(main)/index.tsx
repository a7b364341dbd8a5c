export { ExploreScreen as default } from '@/screens/guest/search/ExploreScreen';
