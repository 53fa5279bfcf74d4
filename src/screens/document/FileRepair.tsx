import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import type { FileSource } from '../../services/intake';

type Props = { onPick: (source: FileSource) => void };

export default function FileRepair({ onPick }: Props) {
  const { t } = useTranslation();
  return (
    <BlankSlate
      glyph={FileX}
      title={t('document.repair.heading')}
      message={t('document.repair.text')}
    >
      <Button
        label={t('document.source.file')}
        onPress={() => onPick('file')}
      />
      <Button
        kind="outline"
        label={t('document.source.photo')}
        onPress={() => onPick('photo')}
      />
    </BlankSlate>
  );
}
