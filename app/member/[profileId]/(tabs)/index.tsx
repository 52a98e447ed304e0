export { MemberHomeScreen as default } from '@/features/member-home/member-home-screen';
