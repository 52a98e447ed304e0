export { ProfileListScreen as default } from '@/features/profiles/profile-list-screen';
