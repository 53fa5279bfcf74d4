import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import GatePage from '../../components/page/GatePage';
import type { ErrorCode } from '../../types/errors';

type Props = { code: ErrorCode; onRetry: () => void };

export default function FailureScreen({ code, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <GatePage>
      <BlankSlate
        glyph={TriangleAlert}
        heading={1}
        title={t(`errors.${code}.title`)}
        message={t(`errors.${code}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </BlankSlate>
    </GatePage>
  );
}
