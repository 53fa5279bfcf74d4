import { render } from '@testing-library/react-native';
import Inert from '../../src/components/common/Inert';
import Notice from '../../src/components/common/Notice';
import { announcements } from '../support/app';

const gated = locked => (
  <Inert active={locked} unseen>
    <Inert active={false}>
      <Notice tone="danger" title="Hull policy was skipped" />
    </Inert>
  </Inert>
);

test('a notice that appears under the lock is read aloud only after unlocking', () => {
  const { rerender } = render(gated(true));
  expect(announcements()).toEqual([]);
  rerender(gated(false));
  expect(announcements()).toEqual(['Hull policy was skipped']);
});
