import '../support/nativeModules';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AndroidDatePicker} from '@device/views/AndroidDatePicker';
import {IosDatePicker} from '@device/views/IosDatePicker';

// Still 27 March in UTC.
const LOCAL_MARCH_28 = new Date(2027, 2, 28, 0, 30);

const props = {
  value: '2027-03-10',
  minimumDay: '2027-03-01',
  maximumDay: '2027-03-28',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

describe('iOS', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <IosDatePicker {...props} />
      </SafeAreaProvider>,
    );
    const {onChange} = screen.UNSAFE_getByType('RNDateTimePicker').props;
    act(() => onChange({nativeEvent: {timestamp: LOCAL_MARCH_28.getTime()}}));
  });

  it('selects the local day on Done', () => {
    fireEvent.press(screen.getByText('Done'));

    expect(props.onSelect.mock.calls).toEqual([['2027-03-28']]);
  });

  it('discards the change on Close', () => {
    fireEvent.press(screen.getByLabelText('Close'));

    expect(props.onSelect).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('Android', () => {
  // Jest resolves the library's iOS files, in which these two only warn.
  const openSpy = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();
  const dismissSpy = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockImplementation();
  const getDialogOptions = () => openSpy.mock.lastCall[0];

  beforeEach(() => {
    render(<AndroidDatePicker {...props} />);
  });

  it('selects the local day', () => {
    getDialogOptions().onValueChange({}, LOCAL_MARCH_28);

    expect(props.onSelect.mock.calls).toEqual([['2027-03-28']]);
  });

  it('allows the whole of the first and last day', () => {
    expect(getDialogOptions()).toMatchObject({
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 28, 23, 59, 59, 999),
    });
  });

  it.each(['onDismiss', 'onError'])('dismisses after %s', callbackName => {
    getDialogOptions()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen when the parent renders again', () => {
    screen.rerender(<AndroidDatePicker {...props} onSelect={() => {}} />);

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });
});
