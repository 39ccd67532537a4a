import { lazyStaff } from '@/components/screens/shell/lazyStaff';

export default lazyStaff('Analytics');
