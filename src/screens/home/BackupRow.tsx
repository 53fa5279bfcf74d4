import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import { useWallet } from '../../store/hooks';
import { selectBackupDue } from '../../store/selectors/home';
import type { StackNavigation } from '../../types/routes';

export default function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    useWallet(selectBackupDue) && (
      <RowGroup>
        <ListRow
          glyph={Archive}
          label={t('home.backUp')}
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    )
  );
}
