export { RewardListScreen as default } from '@/features/rewards/reward-list-screen';
