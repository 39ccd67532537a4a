import { guestTab } from '@/components/screens/guest/GuestTab';

export default guestTab('plans', 'PlansScreen');
