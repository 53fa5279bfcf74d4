import type { ParseKeys } from 'i18next';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** One text value of the surrounding form, with its error in words. `deps` are checked again when it changes. */
export function useField(name: string, deps?: string[]) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { deps },
  });
  const problem = fieldState.error?.message as ParseKeys | undefined;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    error: problem && t(problem),
  };
}
