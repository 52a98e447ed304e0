export { RestDaysScreen as default } from '@/features/rest-days/rest-days-screen';
