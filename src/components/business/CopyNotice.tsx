import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonPair from '../common/ButtonPair';
import Notice from '../common/Notice';

type Props = {
  subject: 'document' | 'drone';
  onKeep: () => void;
  onDelete: () => void;
};

export default function CopyNotice({ subject, onKeep, onDelete }: Props) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      title={t(`${subject}.copy.title`)}
      message={t(`${subject}.copy.message`)}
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
