import { createEventFormSchema } from '@/domains/staffEvents/form';
import {
  buildBlankFields,
  convertFieldsToValues,
  type EventValues,
} from '@/domains/staffEvents/formValues';

const TIME_ZONE = 'Asia/Tokyo';

function parseValues(overrides: Partial<EventValues>) {
  return createEventFormSchema(TIME_ZONE).safeParse({
    ...convertFieldsToValues(buildBlankFields(0), TIME_ZONE),
    title: 'Mock interview',
    startsAt: '2027-03-01T13:00:00+09:00',
    endsAt: '2027-03-01T14:00:00+09:00',
    ...overrides,
  });
}

function listInvalidFields(overrides: Partial<EventValues>) {
  return parseValues(overrides).error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each([
  ['３０', '30'],
  [' 30　', '30'],
  ['１，２００', '1200'],
  ['', ''],
])('capacity "%s" is read as "%s"', (capacity, expectedCapacity) => {
  expect(parseValues({ capacity }).data?.capacity).toBe(expectedCapacity);
});

test.each(['0', '-1', '2.5', '2,5', '1e3', '100001', 'ten'])(
  'capacity "%s" is invalid',
  (capacity) => {
    expect(listInvalidFields({ capacity })).toEqual(['capacity']);
  },
);

test.each([
  [' meet.example.com/abc ', 'https://meet.example.com/abc'],
  ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com'],
  ['https://example.com/（案内）', 'https://example.com/（案内）'],
])('link "%s" is read as "%s"', (onlineUrl, expectedUrl) => {
  expect(parseValues({ onlineUrl }).data?.onlineUrl).toBe(expectedUrl);
});

test.each(['Zoom', 'ftp://example.com', 'mailto:a@example.com', 'https://example.com/a b'])(
  'link "%s" is invalid',
  (onlineUrl) => {
    expect(listInvalidFields({ onlineUrl })).toEqual(['onlineUrl']);
  },
);

test('an end before the start is invalid', () => {
  expect(listInvalidFields({ endsAt: '2027-03-01T12:00:00+09:00' })).toEqual(['endsAt']);
});

test('an all-day event compares days and ignores the hidden times', () => {
  expect(listInvalidFields({ allDay: true, endsAt: '2027-03-01T12:00:00+09:00' })).toEqual([]);
});

test('a custom deadline after the start is invalid', () => {
  const reserveDeadline = '2027-03-01T13:01:00+09:00';

  expect(listInvalidFields({ hasCustomDeadline: true, reserveDeadline })).toEqual([
    'reserveDeadline',
  ]);
});

test('the hidden deadline of an event without reservations is not validated', () => {
  const deadline = { hasCustomDeadline: true, reserveDeadline: '2027-03-02T00:00:00+09:00' };

  expect(listInvalidFields({ ...deadline, reservable: false })).toEqual([]);
});
