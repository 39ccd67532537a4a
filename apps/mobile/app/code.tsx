export { CodeEntry as default } from '@/components/screens/stay/CodeEntry';
