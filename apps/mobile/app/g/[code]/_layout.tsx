export { GuestLayout as default } from '@/components/screens/stay/GuestLayout';
