import { randomUUID } from 'node:crypto';

import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';

import { type Attachment, MAX_BYTE_COUNT } from '@/domains/attachments/rules';
import { buildEvent, getFutureInstant } from '@testing/factories';
import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

const TOO_LARGE_MESSAGE = 'This file is too large. The limit is 10 MB.';

function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: randomUUID(),
    fileName: 'map.pdf',
    mediaType: 'application/pdf',
    byteCount: 2_048,
    createdAt: getFutureInstant(0),
    ...overrides,
  };
}

async function openEvent(view: 'detail' | 'editor', items: Attachment[]) {
  const app = createTestApp({ role: 'staff' });
  const event = buildEvent();
  const eventPath = `/events/${event.id}`;
  const path = `${eventPath}/attachments`;
  app.api.events = [event];
  app.api.mock.onGet(eventPath).reply(200, event);
  app.api.mock.onGet(path).reply(200, { items });
  app.device.files.pickFile.mockResolvedValue({ byteCount: 2_048, formData: new FormData() });
  await app.launch(view === 'detail' ? eventPath : `/console${eventPath}`);
  await advanceTime();
  return { ...app, path };
}

describe('list', () => {
  test('an event without flyers has no section for them', async () => {
    await openEvent('detail', []);

    expect(screen.getByText('12 places left')).toBeOnTheScreen();
    expect(screen.queryByText('Flyers')).toBeNull();
  });

  test('an image is requested with the session token and is not cached', async () => {
    const image = buildAttachment({ mediaType: 'image/png' });
    const { session, path } = await openEvent('detail', [image]);

    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      cachePolicy: 'none',
      source: {
        uri: `https://shirube.test${path}/${image.id}`,
        headers: { Authorization: `Bearer ${session.sessionToken}` },
      },
    });
  });

  test('an image that fails to load leaves only its row', async () => {
    await openEvent('detail', [buildAttachment({ fileName: 'map.png', mediaType: 'image/png' })]);

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
    expect(screen.getByText('map.png')).toBeOnTheScreen();
  });

  test('a PDF opens through the share sheet', async () => {
    const pdf = buildAttachment();
    const { api, device, path } = await openEvent('detail', [pdf]);
    const content = new ArrayBuffer(8);
    const headers = {
      'content-type': 'application/pdf',
      'content-disposition': 'inline; filename="map.pdf"',
    };
    api.mock.onGet(`${path}/${pdf.id}`).reply(() => [200, content, headers]);

    await pressButton('Open map.pdf');

    expect(device.files.shareFile).toHaveBeenCalledWith({
      name: 'map.pdf',
      mediaType: 'application/pdf',
      content,
    });
  });
});

describe('editor', () => {
  test('an uploaded file is listed', async () => {
    const { api, path } = await openEvent('editor', []);
    api.mock.onPost(path).reply(201, buildAttachment());

    await pressButton('Add a flyer');

    expect(screen.getByText('map.pdf')).toBeOnTheScreen();
  });

  test('an oversized file is refused without a request', async () => {
    const { api, device } = await openEvent('editor', []);
    const byteCount = MAX_BYTE_COUNT + 1;
    device.files.pickFile.mockResolvedValue({ byteCount, formData: new FormData() });

    await pressButton('Add a flyer');

    expect(screen.getByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
    expect(api.mock.history.post).toEqual([]);
  });

  test.each([
    [413, 'attachment_too_large', TOO_LARGE_MESSAGE],
    [413, 'body_too_large', TOO_LARGE_MESSAGE],
    [415, 'attachment_type_unsupported', 'Choose a JPEG, PNG or WebP image, or a PDF.'],
  ])('a refusal with %i %s shows its reason', async (status, code, message) => {
    const { api, path } = await openEvent('editor', []);
    api.mock.onPost(path).reply(status, { code });

    await pressButton('Add a flyer');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('an upload without a response asks for the file again', async () => {
    const { api } = await openEvent('editor', []);
    api.outage = 'timeout';

    await pressButton('Add a flyer');

    expect(screen.getByText(/Please add the file again/)).toBeOnTheScreen();
  });

  test('a sixth flyer cannot be added', async () => {
    await openEvent(
      'editor',
      Array.from({ length: 5 }, () => buildAttachment()),
    );

    expect(screen.getByRole('button', { name: 'Add a flyer' })).toBeDisabled();
  });

  test('deleting a flyer that a colleague already deleted removes its row', async () => {
    const pdf = buildAttachment();
    const { api, path } = await openEvent('editor', [pdf]);
    api.mock.onDelete(`${path}/${pdf.id}`).reply(404, { code: 'attachment_not_found' });
    await pressButton('Delete map.pdf');

    await pressButton('Delete');

    expect(screen.queryByText('map.pdf')).toBeNull();
  });
});
