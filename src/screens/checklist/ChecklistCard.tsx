import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useWallet } from '../../store/hooks';
import { selectItemsOf } from '../../store/selectors/checklists';
import type { ChecklistTemplate } from '../../types/records';
import type { StackNavigation } from '../../types/routes';

type Props = { template: ChecklistTemplate };

function ChecklistCard({ template: { id: templateId, name } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const count = useWallet(state => selectItemsOf(state, templateId).length);
  return (
    <Panel
      onPress={() => navigation.navigate('ChecklistDetail', { templateId })}
    >
      <Typography variant="title">{name}</Typography>
      <Typography variant="meta" color="inkMuted">
        {t('checklist.itemCount', { count })}
      </Typography>
    </Panel>
  );
}

export default memo(ChecklistCard);
