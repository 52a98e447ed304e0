export { TaskEditorScreen as default } from '@/features/tasks/task-editor-screen';
