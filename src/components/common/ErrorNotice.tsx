import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../types/errors';
import Notice from './Notice';

type Props = { code: ErrorCode };

export default function ErrorNotice({ code }: Props) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`)}
    />
  );
}
