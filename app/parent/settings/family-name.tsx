export { FamilyNameScreen as default } from '@/features/settings/family-name-screen';
