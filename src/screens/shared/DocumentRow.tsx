import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Panel from '../../components/common/Panel';
import type { RatedDocument } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import ConnectedSummary from './ConnectedSummary';

type Props = RatedDocument & { brief?: boolean };

function DocumentRow({ document, status, brief }: Props) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Panel
      onPress={() =>
        navigation.navigate('DocumentViewer', { documentId: document.id })
      }
    >
      <ConnectedSummary document={document} status={status} brief={brief} />
    </Panel>
  );
}

export default memo(DocumentRow);
