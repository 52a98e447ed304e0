export { PlanLayout as default } from '@/features/app-shell/parent-layouts';
