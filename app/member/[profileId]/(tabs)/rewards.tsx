export { MemberRewardsScreen as default } from '@/features/rewards/member-rewards-screen';
