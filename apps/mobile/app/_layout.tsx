export { RootLayout as default } from '@/components/screens/shell/RootLayout';
export { Crashed as ErrorBoundary } from '@/components/screens/shell/Trouble';
