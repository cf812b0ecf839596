import { lazyEditorScreen } from '@/screens/editor/lazyEditorScreen';

export default lazyEditorScreen('BookFormScreen');
