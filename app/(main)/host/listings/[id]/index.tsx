import { membersOnly } from '@/components/layouts/membersOnly';
import { EditorScreen } from '@/screens/host/editor/EditorScreen';

export default membersOnly(EditorScreen);
