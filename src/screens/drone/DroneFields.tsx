import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import FormSection from '../../components/form/FormSection';
import FormText from '../../components/form/FormText';
import { repeatFinder } from '../../rules/droneMatching';
import type { DroneFormValues } from '../../rules/validation/drone';
import { readWeight } from '../../rules/weight';
import type { Drone } from '../../types/records';

type Props = { others: readonly Drone[] };

/** Opens on digits and still has the letters for "kg". Android's number pads have none, so it gets the full keyboard. */
const WEIGHT_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export default function DroneFields({ others }: Props) {
  const { t } = useTranslation();
  const [name, serialNumber, weightGrams] = useWatch<
    DroneFormValues,
    ['name', 'serialNumber', 'weightGrams']
  >({
    name: ['name', 'serialNumber', 'weightGrams'],
  });
  const findRepeat = useMemo(() => repeatFinder(others), [others]);
  const sameName = findRepeat.name(name);
  const sameSerial = findRepeat.serialNumber(serialNumber);
  const weight = readWeight(weightGrams);
  const field = (key: keyof DroneFormValues, next?: keyof DroneFormValues) => ({
    name: key,
    next,
    label: t(`drone.fields.${key}`),
  });

  return (
    <>
      <FormSection title={t('drone.sections.identity')}>
        <FormText
          {...field('name', 'manufacturer')}
          required
          autoCapitalize="words"
          hint={t('drone.hints.name')}
          warning={sameName && t('drone.sameName', { name: sameName.name })}
        />
        <FormText
          {...field('manufacturer', 'model')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormText
          {...field('model', 'serialNumber')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection title={t('drone.sections.marks')}>
        <FormText
          {...field('serialNumber', 'registrationMark')}
          code
          autoCapitalize="characters"
          warning={
            sameSerial && t('drone.sameSerial', { name: sameSerial.name })
          }
        />
        <FormText {...field('registrationMark', 'weightGrams')} code />
      </FormSection>
      <FormSection title={t('drone.sections.more')}>
        <FormText
          {...field('weightGrams', 'notes')}
          keyboardType={WEIGHT_KEYBOARD}
          autoCapitalize="none"
          autoCorrect={false}
          hint={
            'grams' in weight
              ? t('drone.hints.weightEcho', weight)
              : t('drone.hints.weight')
          }
        />
        <FormText {...field('notes')} multiline hint={t('drone.hints.notes')} />
      </FormSection>
    </>
  );
}
