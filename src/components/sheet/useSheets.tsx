import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Waiting from '../common/Waiting';
import ConfirmSheet, { type Question } from './ConfirmSheet';
import { SheetContext } from './SheetHost';

type Asked<Answer> = Omit<Question<Answer>, 'dismissLabel'> & {
  dismissLabel?: string;
};

export function useSheets() {
  const { t } = useTranslation();
  const present = useContext(SheetContext);

  return useMemo(() => {
    /** Gives the chosen answer, or undefined for Cancel. */
    function ask<const Answer>(
      question: Asked<Answer>,
    ): Promise<Answer | undefined> {
      return present<Answer>(question.title, close => (
        <ConfirmSheet
          dismissLabel={t('common.cancel')}
          {...question}
          onAnswer={close}
        />
      ));
    }

    return {
      present,
      ask,

      /** Asks before something that cannot be undone. */
      async confirm(
        title: string,
        message: string,
        label: string,
        dismissLabel: string = t('common.cancel'),
      ): Promise<boolean> {
        return (
          (await ask({
            title,
            message,
            dismissLabel,
            choices: [{ answer: true, label, kind: 'destructive' }],
          })) ?? false
        );
      },

      async showMessage(title: string, message: string): Promise<void> {
        await ask({
          title,
          message,
          choices: [],
          dismissLabel: t('common.close'),
        });
      },

      /** Shows progress, and keeps the screen from being used, until the work ends. */
      async showWaiting<T>(label: string, work: Promise<T>): Promise<T> {
        await present(label, () => <Waiting label={label} />, { until: work });
        return work;
      },
    };
  }, [present, t]);
}
