export { ParentLayout as default } from '@/features/app-shell/parent-layouts';

export const unstable_settings = { anchor: '(tabs)' };
