import Award from 'lucide-react-native/icons/award';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Shield from 'lucide-react-native/icons/shield';
import Tag from 'lucide-react-native/icons/tag';
import type { DocumentType } from '../../types/records';
import type { Glyph } from '../common/LineIcon';

/** None has a tick, which would read as a status. */
export const TYPE_GLYPHS: Record<DocumentType, Glyph> = {
  insurance: Shield,
  registration: Tag,
  operator_certificate: Award,
  pilot_licence: IdCard,
  other: FileText,
};
