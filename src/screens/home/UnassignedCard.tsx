import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BadgedHeading from '../../components/business/BadgedHeading';
import PaperChips from '../../components/business/PaperChips';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import type { StackNavigation } from '../../types/routes';
import { useDocumentsOf } from '../shared/useDocumentsOf';

export default function UnassignedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const documents = useDocumentsOf(null);
  return (
    documents.length > 0 && (
      <Panel onPress={() => navigation.navigate('UnassignedDocuments')}>
        <BadgedHeading droneId={null} documents={documents}>
          <Typography variant="action">{t('home.unassigned')}</Typography>
        </BadgedHeading>
        <PaperChips droneId={null} documents={documents} />
      </Panel>
    )
  );
}
