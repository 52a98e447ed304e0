export { redirectSystemPath } from '@/features/app-shell/system-links';
