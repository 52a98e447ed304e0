export { MemberLayout as default } from '@/features/app-shell/member-layouts';

export const unstable_settings = { anchor: '(tabs)' };
