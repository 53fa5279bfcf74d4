import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';
import { toneOf, type ShownStatus } from './statusTones';

type Props = { status: ShownStatus; notStarted?: boolean; large?: boolean };

export default function StatusPill({ status, notStarted, large }: Props) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`status.label.${status}`)}
      tone={toneOf(status, notStarted)}
      large={large}
    />
  );
}
