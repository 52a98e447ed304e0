export { ProfilePickerScreen as default } from '@/features/profile-picker/profile-picker-screen';
