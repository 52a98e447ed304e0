export { LogTaskScreen as default } from '@/features/log-task/log-task-screen';
