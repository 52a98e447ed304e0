export { PackScreen as default } from '@/features/tasks/pack-screen';
