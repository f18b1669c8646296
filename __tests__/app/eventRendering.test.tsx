import { DateTile } from '@/components/events/DateTile';
import { buildEvent, getFutureInstant } from '@testing/factories';
import { pressButton } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

// Every row renders one tile, so the mock's calls count the renders of rows.
jest.mock('@/components/events/DateTile', () => ({ DateTile: jest.fn(() => null) }));

test('a star re-renders one row', async () => {
  const app = createTestApp();
  app.api.events = ['First', 'Second', 'Third'].map((title, index) =>
    buildEvent({ title, startsAt: getFutureInstant(48 + index) }),
  );
  await app.launch();
  jest.mocked(DateTile).mockClear();

  await pressButton('Add Second to favourites');

  const renderedTitles = jest.mocked(DateTile).mock.calls.map(([{ event }]) => event.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Second']));
});
