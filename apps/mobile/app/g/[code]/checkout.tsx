import { guestTab } from '@/components/screens/guest/GuestTab';

export default guestTab('checkout', 'CheckoutScreen');
