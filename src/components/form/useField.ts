import type { ParseKeys } from 'i18next';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** One value of the surrounding form, with its error in words. `deps` are checked again when it changes. */
export function useField<Value = string>(name: string, deps?: string[]) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    name,
    rules: { deps },
  });
  const problem = fieldState.error?.message as ParseKeys | undefined;
  return {
    value: field.value as Value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    error: problem && t(problem),
  };
}
