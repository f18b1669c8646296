import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '@/core/device/native/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = dateTimePicker;
// The inline picker of iOS opens no dialog.
const expectedDialogCount = Platform.OS === 'android' ? 1 : 0;

function buildPicker() {
  return (
    <Picker
      mode="date"
      value={new Date()}
      label="Start"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test('on Android alone, the dialog opens once across renders', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(expectedDialogCount);
});

test('on Android alone, unmounting dismisses the dialog', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(expectedDialogCount);
});
