import type { Ref } from 'react';
import type { CalendarDate } from '../../types/records';
import type { FieldText } from './FieldFrame';

export type Focusable = { focus(): void };

export type DateFieldProps = FieldText & {
  /** Empty when there is no date. */
  value: CalendarDate;
  /** Where the calendar opens while there is no date. */
  today: CalendarDate;
  onChange: (value: CalendarDate) => void;
  onBlur?: () => void;
  ref?: Ref<Focusable>;
};
