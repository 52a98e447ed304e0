export { ParentTabsLayout as default } from '@/features/app-shell/parent-layouts';
