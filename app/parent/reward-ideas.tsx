export { RewardIdeasScreen as default } from '@/features/rewards/reward-ideas-screen';
