import { Waiting } from '@/components/screens/guest/Waiting';
import { lazyGuest } from '@/components/screens/shell/lazyGuest';

export default lazyGuest('StaySettings', Waiting);
