export { TaskChartScreen as default } from '@/features/task-chart/task-chart-screen';
