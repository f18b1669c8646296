import { fireEvent, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/ui/Touchable';
import { buildMessage } from '@testing/contentFactories';
import { pressButton, refetchQueries, typeText } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

/** `server.message` is the stored draft; a PATCH that names another version is refused. */
async function launchEditor() {
  const app = createTestApp({ role: 'advisor' });
  const server = { message: buildMessage({ status: 'draft' }) };
  const path = `/advisor-messages/${server.message.id}`;
  app.api.mock.onGet(path).reply(() => [200, server.message]);
  app.api.mock.onPatch(path).reply(({ data }) => {
    const changes = JSON.parse(data);
    if (changes.version !== server.message.version) return [409, { code: 'version_conflict' }];
    server.message = { ...server.message, ...changes, version: changes.version + 1 };
    return [200, server.message];
  });
  await app.launch(`/console/messages/${server.message.id}`);
  return { ...app, server, path };
}

test('publishing an empty message from the preview shows the errors at the fields', async () => {
  await createTestApp({ role: 'advisor' }).launch('/console/messages/new');
  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Preview' }));

  await pressButton('Publish');

  expect(screen.getAllByText('This is required.')).toHaveLength(2);
  expect(screen.getByText('Choose a topic.')).toBeOnTheScreen();
});

test('an untouched form follows a newer version', async () => {
  const { server } = await launchEditor();
  server.message = { ...server.message, title: 'Their title', version: 2 };

  await refetchQueries();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Their title');
});

test('a newer version that arrives during typing is not silently overwritten', async () => {
  const { server } = await launchEditor();
  typeText('Message', 'My text');
  server.message = { ...server.message, body: 'Their text', version: 2 };
  await refetchQueries();

  await pressButton('Save draft');

  expect(screen.getByText('Someone else saved first')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My text');
  expect(server.message.body).toBe('Their text');
});

test("saving after a conflict keeps the other user's change to another field", async () => {
  const { server } = await launchEditor();
  typeText('Message', 'My text');
  server.message = { ...server.message, title: 'Their title', version: 2 };
  await pressButton('Save draft');

  await pressButton('Save draft');

  expect(server.message).toMatchObject({ title: 'Their title', body: 'My text' });
});

test('leaving after a conflict still asks before discarding the text', async () => {
  const { server } = await launchEditor();
  typeText('Message', 'My text');
  server.message = { ...server.message, version: 2 };
  await pressButton('Save draft');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the text stays when another user deletes the draft', async () => {
  const { api, path } = await launchEditor();
  typeText('Message', 'My text');
  api.mock.onGet(path).reply(404, { code: 'advisor_message_not_found' });

  await refetchQueries();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My text');
});

test('a save that fails in an outage keeps the text and disables the buttons', async () => {
  const { api } = await launchEditor();
  typeText('Message', 'My text');
  api.outage = 503;

  await pressButton('Publish');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My text');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a retry of a save whose response was lost is no conflict', async () => {
  const { server } = await launchEditor();
  typeText('Message', 'My text');
  server.message = { ...server.message, body: 'My text', version: 2 };

  await pressButton('Save draft');

  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test.each([
  ['##　見出し', '## 見出し'],
  ['＃＃　見出し', '## 見出し'],
  ['本文\n－　項目\n１．　手順', '本文\n- 項目\n1. 手順'],
  ['面接は　１．５倍', '面接は　１．５倍'],
])('the Markdown %j is saved as %j', async (typedText, expectedBody) => {
  const { server } = await launchEditor();
  typeText('Message', typedText);

  await pressButton('Save draft');

  expect(server.message.body).toBe(expectedBody);
});

test("restored text does not silently replace another user's later save", async () => {
  const { server, restart } = await launchEditor();
  typeText('Message', 'My text');
  server.message = { ...server.message, body: 'Their text', version: 2 };
  await refetchQueries();
  await restart(`/console/messages/${server.message.id}`);

  await pressButton('Save draft');

  expect(screen.getByText('Someone else saved first')).toBeOnTheScreen();
  expect(server.message.body).toBe('Their text');
});

test('a version that an untouched form followed is not restored as an edit', async () => {
  const { server, restart } = await launchEditor();
  server.message = { ...server.message, title: 'Second title', version: 2 };
  await refetchQueries();
  server.message = { ...server.message, title: 'Third title', version: 3 };

  await restart(`/console/messages/${server.message.id}`);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Third title');
});

test('an untouched body with full-width markers is no edit in a conflict', async () => {
  const { server } = await launchEditor();
  server.message = { ...server.message, body: '１．　自己分析', version: 2 };
  await refetchQueries();
  typeText('Title', 'My title');
  server.message = { ...server.message, body: 'Their text', version: 3 };
  await pressButton('Save draft');

  await pressButton('Save draft');

  expect(server.message).toMatchObject({ title: 'My title', body: 'Their text' });
});
