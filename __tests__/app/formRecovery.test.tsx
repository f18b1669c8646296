import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { pressButton, refetchQueries, typeText } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

describe.each([
  ['/console/messages/new', 'Message'],
  ['/console/events/new', 'Description'],
])('text typed in %s', (path, label) => {
  async function openFormWithText() {
    const app = createTestApp({ role: 'advisor' });
    await app.launch(path);
    typeText(label, 'Unsaved text');
    await advanceTime();
    return app;
  }

  /** A killed process runs no unmount effects, so storage stays as it was before them. */
  async function killAndLaunch(app: ReturnType<typeof createTestApp>) {
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    screen.unmount();
    await advanceTime();
    await AsyncStorage.multiSet([...storedItems]);
    await app.launch(path);
  }

  test('survives a killed process', async () => {
    const app = await openFormWithText();

    await killAndLaunch(app);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Unsaved text');
  });

  test('survives an expired session', async () => {
    const { api, device, session, restart } = await openFormWithText();
    api.outage = 401;
    await refetchQueries();
    api.outage = null;
    await device.secureStorage.setItem('session.v1', JSON.stringify(session));

    await restart(path);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Unsaved text');
  });

  test('is gone after it was discarded', async () => {
    const app = await openFormWithText();
    await pressButton('Close');
    await pressButton('Discard');

    await killAndLaunch(app);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });
});
