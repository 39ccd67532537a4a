export { GuestPage as default } from '@/components/screens/guest/page/GuestPage';
