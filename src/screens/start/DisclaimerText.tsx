import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';

export default function DisclaimerText() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow glyph={Info} label={t('common.disclaimer.independent')} />
      <ListRow glyph={CalendarClock} label={t('common.disclaimer.dates')} />
    </RowGroup>
  );
}
