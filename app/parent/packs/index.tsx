export { PackBrowserScreen as default } from '@/features/tasks/pack-browser-screen';
