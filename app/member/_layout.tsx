export { MembersLayout as default } from '@/features/app-shell/member-layouts';
