export { GuestStack as default } from '@/components/screens/stay/GuestLayout';
