import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Typography from '../../components/common/Typography';
import SectionHeading from '../../components/page/SectionHeading';
import { showDate } from '../../rules/calendar';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import { selectOperator } from '../../store/selectors/operator';
import { useLargeText } from '../../theme';
import OperatorPanel from '../operator/OperatorPanel';
import WrongDateNotice from '../shared/WrongDateNotice';

type Props = {
  /** Given while the list starts further down, at a chip's section. */
  onShowTop?: () => void;
};

/** Needs no document, so it is on screen while the files are still being checked. */
export default function ControlHeader({ onShowTop }: Props) {
  const { t } = useTranslation();
  const operator = useWallet(selectOperator);
  const today = useWallet(selectToday);
  const largeText = useLargeText();
  const date = t('control.today', { date: showDate(today) });
  return (
    <>
      <WrongDateNotice />
      {operator && !onShowTop ? (
        <>
          <SectionHeading
            title={t('operator.title')}
            action={
              <Typography variant={largeText ? 'chip' : 'strong'}>
                {date}
              </Typography>
            }
          />
          <OperatorPanel operator={operator} />
        </>
      ) : (
        <SectionHeading
          title={date}
          action={
            onShowTop && (
              <Button
                kind="flush"
                label={t('control.jump.top')}
                onPress={onShowTop}
              />
            )
          }
        />
      )}
      {!onShowTop && (
        <Typography variant="fact" color="inkMuted" centered>
          {t('control.disclaimer')}
        </Typography>
      )}
    </>
  );
}
