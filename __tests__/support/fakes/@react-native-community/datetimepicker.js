import { useEffect } from 'react';
import { View } from 'react-native';
import { onProcessEnd, phone } from '../../phone/phone';

const DAY_MS = 24 * 60 * 60 * 1000;

let showing = null;

onProcessEnd(() => {
  showing = null;
});

function show(props) {
  const { value, minimumDate, maximumDate } = props;
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) {
    throw new Error('A date or time must be specified as `value` prop.');
  }
  if (minimumDate > maximumDate) {
    throw new Error('minimumDate is after maximumDate');
  }
  showing = props;
}

/** The native calendar is in the phone's zone, whatever zone JavaScript believes in. */
function dayShown({ value, timeZoneName = phone.zone }) {
  return value.toLocaleDateString('sv-SE', { timeZone: timeZoneName });
}

function current() {
  if (!showing) {
    throw new Error('No date picker is open');
  }
  const props = showing;
  if (phone.os === 'android') {
    showing = null;
  }
  return props;
}

/** The user's side of the calendar that is open. */
export const datePicker = {
  dayShown: () => dayShown(showing),

  /** Answers with `day` at about the time of day that it was opened with, as the library does. */
  choose(day) {
    const props = current();
    const days = (Date.parse(day) - Date.parse(dayShown(props))) / DAY_MS;
    const timestamp = props.value.getTime() + days * DAY_MS;
    props.onValueChange({ nativeEvent: { timestamp } }, new Date(timestamp));
  },

  dismiss: () => current().onDismiss?.(),
};

export const DateTimePickerAndroid = {
  open(props) {
    if (phone.os !== 'android') {
      throw new Error('DateTimePickerAndroid is not supported on: ios');
    }
    show(props);
  },
  dismiss: async () => {
    showing = null;
  },
};

export default function DateTimePicker(props) {
  useEffect(() => {
    show(props);
    return () => {
      showing = showing === props ? null : showing;
    };
  }, [props]);
  return <View testID="date-picker" />;
}
