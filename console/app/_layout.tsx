export { ConsoleShell as default } from '../shell/ConsoleShell';
export { CrashScreen as ErrorBoundary } from '@/screens/DeadEnds';
