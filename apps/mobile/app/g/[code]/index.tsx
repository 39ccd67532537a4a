export { GuestHome as default } from '@/components/screens/guest/home/GuestHome';
