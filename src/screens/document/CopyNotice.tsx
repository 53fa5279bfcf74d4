import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ButtonPair from '../../components/common/ButtonPair';
import Notice from '../../components/common/Notice';

type Props = { onKeep: () => void; onDelete: () => void };

export default function CopyNotice({ onKeep, onDelete }: Props) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      title={t('document.copy.title')}
      message={t('document.copy.message')}
    >
      <ButtonPair>
        <Button
          kind="outline"
          label={t('document.copy.keep')}
          onPress={onKeep}
        />
        <Button
          kind="destructive"
          label={t('common.delete')}
          onPress={onDelete}
        />
      </ButtonPair>
    </Notice>
  );
}
