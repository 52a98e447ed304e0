export { MemberActivityScreen as default } from '@/features/history/member-activity-screen';
