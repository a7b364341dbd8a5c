export { UnknownLinkScreen as default } from '@/screens/DeadEnds';
