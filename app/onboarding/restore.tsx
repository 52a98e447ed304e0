export { OnboardingRestoreScreen as default } from '@/features/backup/onboarding-restore-screen';
