import { screen } from '@testing-library/react-native';
import { field, launchWith, pickDate, tap, texts } from '../support/app';
import { freshPhone } from '../support/handset';
import { stayAway } from '../support/inspection';

test("Android's calendar closes when the app goes away, and the field works afterwards", async () => {
  freshPhone({ platform: 'android' });
  await launchWith();
  await tap('Operator ID');
  await tap(field('Expiry date'));
  expect(screen.getByTestId('date-picker')).toBeOnTheScreen();

  await stayAway(5);
  expect(screen.queryByTestId('date-picker')).toBeNull();
  await pickDate('Expiry date', '2028-03-01');
  expect(texts()).toContain('1 Mar 2028');
});
