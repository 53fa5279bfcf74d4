import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheet/useSheets';
import { withoutSecretPart } from '../../rules/operatorNumber';

/**
 * Gives the values to save, after one question if any of `fields` holds an EU operator number's secret
 * part. Undefined means not to save. A field that is the same in `saved` is not asked about again.
 */
export function useSecretPartCheck() {
  const { t } = useTranslation();
  const { ask } = useSheets();

  return async function checkSecretPart<
    Field extends string,
    Values extends Record<Field, string | null>,
  >(
    values: Values,
    fields: readonly Field[],
    saved?: Record<NoInfer<Field>, string | null>,
  ): Promise<Values | undefined> {
    const offers = fields.flatMap(field => {
      const typed = values[field];
      const offer =
        typed && typed !== saved?.[field] && withoutSecretPart(typed);
      return offer ? [[field, offer] as const] : [];
    });
    if (offers.length === 0) {
      return values;
    }
    const publicPart = [...new Set(offers.map(([, offer]) => offer))].join(
      '\n',
    );
    return ask<Values>({
      title: t('common.secretPart.title'),
      message: t('common.secretPart.message', { publicPart }),
      choices: [
        {
          answer: { ...values, ...Object.fromEntries(offers) },
          label: t('common.secretPart.remove'),
        },
        { answer: values, label: t('common.secretPart.keep'), kind: 'outline' },
      ],
    });
  };
}
