import { useFormContext } from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';
import { useField } from './useField';

type Props = Omit<TextFieldProps, 'value' | 'error'> & {
  name: string;
  /** The field that the keyboard's Next key moves to. */
  next?: string;
};

/** A text field bound to the surrounding form. */
export default function FormText({ name, next, ...props }: Props) {
  const { setFocus } = useFormContext();
  const { onChange, ...field } = useField(name);
  const onward = next && {
    enterKeyHint: 'next' as const,
    submitBehavior: 'submit' as const,
    blurOnSubmit: false,
    onSubmitEditing: () => setFocus(next),
  };
  return (
    <TextField {...field} onChangeText={onChange} {...onward} {...props} />
  );
}
