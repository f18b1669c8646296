import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { dateTimePicker } from '@/core/device/native/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { presentation, Picker } = dateTimePicker;
// The inline picker of iOS opens no dialog.
const expectedDialogCount = presentation === 'dialog' ? 1 : 0;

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

test('a render of the parent does not reopen the dialog', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(expectedDialogCount);
});

test('the dialog closes with its screen', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(expectedDialogCount);
});
