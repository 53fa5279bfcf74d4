import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import Button, { type ButtonKind } from '../../components/common/Button';
import type { StackNavigation } from '../../types/routes';

type Props = { kind: ButtonKind };

export default function ControlModeButton({ kind }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Button
      kind={kind}
      glyph={ScanLine}
      label={t('control.title')}
      onPress={() => navigation.navigate('ControlMode')}
    />
  );
}
