export { receiveLink as redirectSystemPath } from '@/lib/device/links';
