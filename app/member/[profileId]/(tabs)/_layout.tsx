export { MemberTabsLayout as default } from '@/features/app-shell/member-layouts';
