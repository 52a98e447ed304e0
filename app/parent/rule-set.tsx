export { RuleEditorScreen as default } from '@/features/rules/rule-editor-screen';
