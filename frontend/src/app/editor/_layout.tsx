export { EditorLayout as default } from '@/screens/editor/EditorLayout';
