import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findingsByType } from '../../rules/attention';
import { showDate } from '../../rules/calendar';
import type { DocumentWithStatus } from '../../types/records';
import Pill from '../common/Pill';
import { STATUS_TONES } from './statusTones';

type Props = {
  /** Null for the documents that have no drone. */
  droneId: string | null;
  documents: readonly DocumentWithStatus[];
  isCopy?: boolean;
};

/** One chip for each type of document on a card. */
export default function PaperChips({ droneId, documents, isCopy }: Props) {
  const { t } = useTranslation();
  const findings = findingsByType(documents, droneId);
  return (
    <View style={styles.chips}>
      {isCopy && <Pill tone="info" label={t('status.mark.copy')} />}
      {droneId !== null && !findings.has('insurance') && (
        <Pill tone="neutral" label={t('status.chip.noInsurance')} />
      )}
      {[...findings].map(([type, { condition, date }]) => (
        <Pill
          key={type}
          tone={STATUS_TONES[condition]}
          label={t(`status.chip.${condition}`, {
            type: t(
              type === 'other'
                ? 'status.chip.otherType'
                : `document.types.${type}`,
            ),
            date: date ? showDate(date) : '',
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
