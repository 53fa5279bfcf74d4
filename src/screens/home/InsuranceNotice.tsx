import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import { useWallet } from '../../store/hooks';
import { selectNeedingDrone } from '../../store/selectors/documents';
import type { StackNavigation } from '../../types/routes';

/** Shown while insurance that a deleted drone left behind is unassigned. */
export default function InsuranceNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const count = useWallet(state => selectNeedingDrone(state).length);
  return (
    count > 0 && (
      <Notice tone="warning" title={t('home.needsDrone', { count })}>
        <Button
          kind="outline"
          label={t('home.relink')}
          onPress={() => navigation.navigate('RelinkInsurance')}
        />
      </Notice>
    )
  );
}
