import { useTranslation } from 'react-i18next';
import ChipGroup from '../../components/common/ChipGroup';
import FieldFrame from '../../components/form/FieldFrame';
import { useField } from '../../components/form/useField';
import { useFocusRequest } from '../../components/form/useFocusRequest';
import { DOCUMENT_TYPES } from '../../constants';

export default function TypeField() {
  const { t } = useTranslation();
  const { value, onChange, error, ref } = useField('type', ['droneIds']);
  const { control, focusRequests } = useFocusRequest(ref);
  const label = t('document.fields.type');
  return (
    <FieldFrame
      label={label}
      required
      error={error}
      focusRequests={focusRequests}
    >
      <ChipGroup
        ref={control}
        label={label}
        options={DOCUMENT_TYPES.map(type => ({
          value: type,
          label: t(`document.types.${type}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
