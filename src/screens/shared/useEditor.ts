import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ObjectSchema } from 'joi';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseWarning } from '../../components/form/useCloseWarning';
import { useSheets } from '../../components/sheet/useSheets';
import type { FormContext } from '../../rules/validation/fields';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import { useAttempt } from './useAttempt';

type Departure = () => void;

type Options<Typed, Clean> = {
  schema: ObjectSchema<Clean>;
  initial: Typed;
  /** True when leaving would lose something even though nothing was typed. */
  unsaved?: boolean;
  /** Stores the values and gives the step that leaves the screen, or nothing to stay. */
  save: (values: Clean) => Promise<Departure | undefined>;
};

/** A screen's form: checked on leaving a field and on Save, saved once, and never left unsaved without asking. */
export function useEditor<
  Typed extends FieldValues,
  Clean extends FieldValues,
>({ schema, initial, unsaved = false, save }: Options<Typed, Clean>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const { attempt, busy } = useAttempt();
  const today = useWallet(selectToday);
  const leaving = useRef(false);
  const form = useForm<Typed, unknown, Clean>({
    context: { today } satisfies FormContext,
    mode: 'onTouched',
    defaultValues: initial as DefaultValues<Typed>,
    resolver: joiResolver(schema) as Resolver<Typed, unknown, Clean>,
  });

  const atStake = unsaved || form.formState.isDirty;
  useCloseWarning(atStake);
  usePreventRemove(atStake, async ({ data }) => {
    const allowed =
      leaving.current ||
      (!busy &&
        (await confirm(
          t('common.discard.title'),
          t('common.discard.message'),
          t('common.discard.confirm'),
          t('common.discard.keep'),
        )));
    if (allowed) {
      navigation.dispatch(data.action);
    }
  });

  /** Leaves without the question. The screen stays up while it slides away, but saves no more. */
  function leave(depart: Departure): void {
    leaving.current = true;
    depart();
  }

  const store = form.handleSubmit(async values => {
    const depart = leaving.current ? undefined : await save(values);
    if (depart) {
      leave(depart);
    }
  });

  return { form, saving: busy, submit: () => attempt(store), leave };
}
