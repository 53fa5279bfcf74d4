import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Panel from '../../components/common/Panel';
import type { DocumentWithStatus } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import ConnectedSummary from './ConnectedSummary';

function DocumentRow(entry: DocumentWithStatus) {
  const { document } = entry;
  const navigation = useNavigation<StackNavigation>();
  return (
    <Panel
      onPress={() =>
        navigation.navigate('DocumentViewer', { documentId: document.id })
      }
    >
      <ConnectedSummary {...entry} />
    </Panel>
  );
}

export default memo(DocumentRow);
