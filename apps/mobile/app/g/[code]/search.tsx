export { GuestSearch as default } from '@/components/screens/guest/search/GuestSearch';
