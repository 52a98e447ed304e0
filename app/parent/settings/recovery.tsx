export { ChangeRecoveryScreen as default } from '@/features/settings/change-recovery-screen';
