import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ChoiceBox from '../../components/form/ChoiceBox';
import FieldFrame from '../../components/form/FieldFrame';
import { useField } from '../../components/form/useField';
import { useFocusRequest } from '../../components/form/useFocusRequest';
import { needsDrone } from '../../rules/linking';
import { useWallet } from '../../store/hooks';
import { selectDrone, selectDrones } from '../../store/selectors/drones';
import type { DocumentDetails } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import { useDroneChooser } from '../shared/useDroneChooser';

export default function DroneField() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const chooseDrone = useDroneChooser();
  const { value, onChange, error, ref } = useField('droneId');
  const { control, focusRequests } = useFocusRequest(ref);
  const required = needsDrone(
    useWatch<DocumentDetails, 'type'>({ name: 'type' }),
  );
  const drones = useWallet(selectDrones);
  const chosen = useWallet(state => selectDrone(state, value));
  const label = t('document.fields.droneId');
  const addDrone = () =>
    navigation.navigate('DroneEditor', { forDocument: true });

  async function choose(): Promise<void> {
    const droneId = await chooseDrone({
      title: label,
      drones,
      chosenId: value || null,
      optional: !required,
    });
    if (droneId !== undefined) {
      onChange(droneId ?? '');
    }
  }

  return (
    <>
      <FieldFrame
        label={label}
        required={required}
        error={error}
        focusRequests={focusRequests}
      >
        <ChoiceBox
          ref={control}
          label={label}
          shown={chosen?.name}
          placeholder={t('drone.none')}
          glyph={ChevronDown}
          invalid={Boolean(error)}
          onPress={drones.length > 0 ? choose : addDrone}
        />
      </FieldFrame>
      {drones.length === 0 && (
        <Button
          kind="outline"
          glyph={Plus}
          label={t('drone.add')}
          onPress={addDrone}
        />
      )}
    </>
  );
}
