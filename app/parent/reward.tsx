export { RewardEditorScreen as default } from '@/features/rewards/reward-editor-screen';
