import { screen } from 'expo-router/testing-library';

import { buildMessage } from '@testing/contentFactories';
import { buildEvent } from '@testing/factories';
import { pressButton, pressControl, refetchQueries, typeText } from '@testing/interactions';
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

  test('survives a restart', async () => {
    const app = await openFormWithText();

    await app.restart(path);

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

    await app.restart(path);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });
});

describe.each([
  ['/console/messages/new', '/advisor-messages'],
  ['/console/events/new', '/events'],
])('a record created in %s', (path, apiPath) => {
  async function saveRecord(reply: () => unknown) {
    const app = createTestApp({ role: 'advisor' });
    app.api.mock.onPost(apiPath).reply(reply);
    await app.launch(path);
    typeText('Title', 'Interview day');
    if (apiPath === '/advisor-messages') {
      typeText('Message', 'Arrive early.');
      await pressControl('radio', 'Manners');
    }
    await pressButton('Save draft');
    await app.restart(path);
    return app;
  }

  test('is not restored after its save', async () => {
    await saveRecord(() => [201, apiPath === '/events' ? buildEvent() : buildMessage()]);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('keeps its identifier across a lost response and a restart', async () => {
    const { api } = await saveRecord(() => [503]);

    await pressButton('Save draft');

    const ids = api.mock.history.post.map(({ data }) => JSON.parse(data).id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });
});
