export { MemberRootLayout as default } from '@/features/app-shell/member-layouts';
