import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import { withoutSecretPart } from '../../rules/operatorNumber';

/** Gives the text to save, asking first if it holds an EU operator number's secret part. Undefined means not to save. */
export function useSecretPartCheck(): (
  typed: string,
) => Promise<string | undefined> {
  const { t } = useTranslation();
  const { ask } = useSheets();
  return async typed => {
    const publicPart = withoutSecretPart(typed);
    if (publicPart === null) {
      return typed;
    }
    return ask({
      title: t('common.secretPart.title'),
      message: t('common.secretPart.message', { publicPart }),
      choices: [
        { answer: publicPart, label: t('common.secretPart.remove') },
        { answer: typed, label: t('common.secretPart.keep'), kind: 'outline' },
      ],
    });
  };
}
