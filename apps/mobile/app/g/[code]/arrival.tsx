export { GuestArrival as default } from '@/components/screens/guest/arrival/GuestArrival';
