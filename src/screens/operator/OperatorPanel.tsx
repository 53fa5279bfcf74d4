import { StyleSheet } from 'react-native';
import OperatorQr from '../../components/business/OperatorQr';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useLargeText } from '../../theme';
import type { OperatorId } from '../../types/records';
import OperatorStatus from './OperatorStatus';

type Props = { operator: OperatorId };

/** The operator ID as an officer sees it: its QR code, text and status. */
export default function OperatorPanel({ operator }: Props) {
  const largeText = useLargeText();
  return (
    <Panel style={styles.panel}>
      <OperatorQr idText={operator.idText} />
      <Typography variant={largeText ? 'section' : 'display'} mono centered>
        {operator.idText}
      </Typography>
      <OperatorStatus operator={operator} large />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { alignItems: 'center' } });
