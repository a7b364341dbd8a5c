export { AppShell as default } from '@/components/layouts/AppShell';
export { CrashScreen as ErrorBoundary } from '@/screens/DeadEnds';
