export { ScreenStack as default } from '@/components/layouts/ScreenStack';
