import type { ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import Page from '../page/Page';
import PageFooter from '../page/PageFooter';
import RevealingScroll from './RevealingScroll';

type Props<Typed extends FieldValues, Clean> = {
  title: string;
  editor: {
    form: UseFormReturn<Typed, unknown, Clean>;
    saving: boolean;
    submit: () => void;
  };
  children: ReactNode;
};

/** A page of fields, with Save always in sight above the keyboard. */
export default function FormPage<Typed extends FieldValues, Clean>({
  title,
  editor,
  children,
}: Props<Typed, Clean>) {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <FormProvider {...editor.form}>
        <RevealingScroll>{children}</RevealingScroll>
      </FormProvider>
      <PageFooter>
        <Button
          label={t('common.save')}
          busy={editor.saving}
          onPress={editor.submit}
        />
      </PageFooter>
    </Page>
  );
}
