export { guestPrintUrl, hostPrintUrl } from '@/lib/api/print';
