export { StayScreen as default } from '@/screens/guest/stay/StayScreen';
