import {act, renderHook} from '@testing-library/react-native';
import {RuntimeContext} from '@context/RuntimeContext';
import {useForegroundWork} from '@hooks/useForegroundWork';
import {createTestRuntime} from '../support/testRuntime';

const MS_PER_HOUR = 3_600_000;

afterEach(() => jest.useRealTimers());

it('changes the day at midnight after the clock was set back within the day', async () => {
  jest.useFakeTimers({
    now: new Date('2027-03-31T22:00'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const onForeground = jest.fn(() => () => {});
  const runtime = await createTestRuntime({
    getNow: Date.now,
    events: {onForeground, onReconnect: () => () => {}},
  });
  renderHook(useForegroundWork, {
    wrapper: props => <RuntimeContext value={runtime} {...props} />,
  });
  const [handleForeground] = onForeground.mock.lastCall;

  jest.setSystemTime(new Date('2027-03-31T16:00'));
  await act(async () => handleForeground());
  await act(() => jest.advanceTimersByTimeAsync(9 * MS_PER_HOUR));

  expect(runtime.store.getState().today).toBe('2027-04-01');
});
