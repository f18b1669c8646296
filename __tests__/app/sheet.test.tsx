import { act, screen, within } from 'expo-router/testing-library';
import { Keyboard, Modal } from 'react-native';

import { showToast } from '@/core/toast';
import { pressButton } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

async function openSheet() {
  await createTestApp().launch();
  await pressButton('Create');
  return screen.UNSAFE_getByType(Modal);
}

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("Android's back button closes a sheet", async () => {
  const modal = await openSheet();

  act(() => modal.props.onRequestClose());

  expect(screen.queryByText('Add a plan')).toBeNull();
});

test('a toast shows inside an open sheet', async () => {
  const modal = await openSheet();

  act(() => showToast('Saved'));

  expect(within(modal).getByText('Saved')).toBeOnTheScreen();
});

test('a toast outlasts the sheet in which it appeared', async () => {
  await openSheet();
  act(() => showToast('Saved'));

  await pressButton('Close');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
