import { lazyGuest } from '@/components/screens/shell/lazyGuest';

export default lazyGuest('PlanCodeEntry');
