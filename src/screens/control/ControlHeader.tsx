import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import Typography from '../../components/common/Typography';
import SectionHeading from '../../components/page/SectionHeading';
import { showDate } from '../../rules/calendar';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import { selectOperator } from '../../store/selectors/operator';
import { useLargeText } from '../../theme';
import OperatorPanel from '../operator/OperatorPanel';

/** Needs no document, so it is on screen while the files are still being checked. */
function ControlHeader() {
  const { t } = useTranslation();
  const operator = useWallet(selectOperator);
  const today = useWallet(selectToday);
  const largeText = useLargeText();
  return (
    <>
      <SectionHeading
        title={t('operator.title')}
        action={
          <Typography variant={largeText ? 'chip' : 'strong'}>
            {t('control.today', { date: showDate(today) })}
          </Typography>
        }
      />
      {operator ? (
        <OperatorPanel operator={operator} />
      ) : (
        <Notice tone="info" title={t('control.noOperatorId')} />
      )}
      <Typography variant="fact" color="inkMuted" centered>
        {t('control.disclaimer')}
      </Typography>
    </>
  );
}

export default memo(ControlHeader);
