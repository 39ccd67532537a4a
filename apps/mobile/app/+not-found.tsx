export { NotFound as default } from '@/components/screens/shell/Trouble';
