import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, View } from 'react-native';

import { DateTimePicker } from '@/adapters/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
  default: () => null,
}));

const MARCH_18 = new Date(2027, 2, 18);
const MARCH_20 = new Date(2027, 2, 20);

const onCancel = jest.fn();
const onConfirm = jest.fn();

const renderDialog = ({ picker, onDone }) => (
  <View>
    {picker}
    <Button title="Done" onPress={onDone} />
  </View>
);

const createPicker = (props) => (
  <DateTimePicker
    mode="date"
    renderDialog={renderDialog}
    value={MARCH_18}
    onCancel={onCancel}
    onConfirm={onConfirm}
    {...props}
  />
);

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const selectDate = (date) => fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
  const pressDone = () => fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('does not confirm a selection before Done', () => {
    render(createPicker());
    selectDate(MARCH_20);

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('confirms the selected date on Done', () => {
    render(createPicker());
    selectDate(MARCH_20);
    pressDone();

    expect(onConfirm).toHaveBeenCalledWith(MARCH_20);
  });

  test('confirms the initial value when the selection is unchanged', () => {
    render(createPicker({ value: MARCH_18 }));
    pressDone();

    expect(onConfirm).toHaveBeenCalledWith(MARCH_18);
  });

  test('confirms minimumDate when the initial value is earlier', () => {
    render(createPicker({ minimumDate: MARCH_20, value: MARCH_18 }));
    pressDone();

    expect(onConfirm).toHaveBeenCalledWith(MARCH_20);
  });

  test('confirms maximumDate when the initial value is later', () => {
    render(createPicker({ maximumDate: MARCH_18, value: MARCH_20 }));
    pressDone();

    expect(onConfirm).toHaveBeenCalledWith(MARCH_18);
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('opens the system dialog with the value and limits', () => {
    const options = { maximumDate: MARCH_20, minimumDate: MARCH_18, mode: 'date', value: MARCH_18 };

    render(createPicker(options));

    expect(getDialogOptions()).toMatchObject(options);
  });

  test('does not reopen the dialog on a re-render', () => {
    render(createPicker());
    screen.rerender(createPicker({ onConfirm: jest.fn(), value: new Date(MARCH_18) }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes the selected date to the latest onConfirm', () => {
    const latestOnConfirm = jest.fn();

    render(createPicker());
    screen.rerender(createPicker({ onConfirm: latestOnConfirm }));
    getDialogOptions().onValueChange({}, MARCH_20);

    expect(latestOnConfirm).toHaveBeenCalledWith(MARCH_20);
  });

  test.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', (callbackName) => {
    render(createPicker());
    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(createPicker({ mode: 'time' }));
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
