export { StaySettings as default } from '@/components/screens/stay/StaySettings';
