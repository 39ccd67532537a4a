export { Welcome as default } from '@/components/screens/account/Welcome';
