export { VisibilityScreen as default } from '@/screens/account/VisibilityScreen';
