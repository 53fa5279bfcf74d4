import type { TFunction } from 'i18next';
import type { Finding, WalletOutlook } from '../../rules/attention';
import { dayNumber, showDate } from '../../rules/calendar';
import type { CalendarDate } from '../../types/records';

const wordsFor = (t: TFunction, { document, date }: Finding) => ({
  name: document?.title ?? t('operator.title'),
  date: date ? showDate(date) : '',
});

/** Names the most urgent thing. Says that all is in date only when every document and the operator ID are valid. */
export function headline(
  t: TFunction,
  { mostUrgent, counts }: WalletOutlook,
  today: CalendarDate,
): string {
  if (!mostUrgent || mostUrgent.condition === 'valid') {
    return t(counts.valid > 0 ? 'home.headline.clear' : 'home.headline.empty');
  }
  if (mostUrgent.condition === 'no_expiry') {
    return counts.no_expiry > 0
      ? t('home.headline.unconfirmed', { count: counts.no_expiry })
      : t('home.headline.operatorUndated');
  }
  return t(`home.headline.${mostUrgent.condition}`, {
    ...wordsFor(t, mostUrgent),
    count: dayNumber(mostUrgent.date ?? today) - dayNumber(today),
  });
}

/** The lines under the headline. */
export function headlineDetails(
  t: TFunction,
  { attentionCount, nextToExpire }: WalletOutlook,
  uninsured: number,
): string[] {
  if (attentionCount > 0) {
    return attentionCount > 1
      ? [t('home.more', { count: attentionCount - 1 })]
      : [];
  }
  return [
    ...(nextToExpire ? [t('home.nextExpiry', wordsFor(t, nextToExpire))] : []),
    ...(uninsured > 0 ? [t('home.uninsured', { count: uninsured })] : []),
  ];
}
