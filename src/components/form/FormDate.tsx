import type { CalendarDate } from '../../types/records';
import DateField from './DateField';
import type { FieldText } from './FieldFrame';
import { useField } from './useField';

type Props = Omit<FieldText, 'error'> & {
  name: string;
  today: CalendarDate;
  /** Fields whose error depends on this date. */
  affects?: string[];
};

/** A date field bound to the surrounding form. */
export default function FormDate({ name, affects, ...props }: Props) {
  return <DateField {...useField(name, affects)} {...props} />;
}
