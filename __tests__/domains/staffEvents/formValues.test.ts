import {
  buildDuplicateFields,
  convertFieldsToValues,
  convertValuesToFields,
  getEventFields,
  getRequestRange,
} from '@/domains/staffEvents/formValues';
import { buildEvent } from '@testing/factories';

const TIME_ZONE = 'Asia/Tokyo';
const FIELDS = getEventFields(
  buildEvent({ startsAt: '2027-03-01T04:00:00Z', hasCustomDeadline: true }),
  TIME_ZONE,
);

test('an all-day event ends at the campus midnight after its last day', () => {
  const days = { startsAt: '2027-03-01T13:00:00+09:00', endsAt: '2027-03-02T09:00:00+09:00' };

  expect(getRequestRange({ allDay: true, ...days }, TIME_ZONE)).toEqual({
    startsAt: '2027-02-28T15:00:00.000Z',
    endsAt: '2027-03-02T15:00:00.000Z',
  });
});

test('an all-day event keeps its instants on a device far from the campus time zone', () => {
  const range = { startsAt: '2027-03-01T08:00:00.000Z', endsAt: '2027-03-02T08:00:00.000Z' };
  const event = buildEvent({ allDay: true, ...range });

  expect(getEventFields(event, 'America/Los_Angeles')).toMatchObject(range);
});

test('an untouched form converts back to the fields that it started from', () => {
  const values = convertFieldsToValues(FIELDS, TIME_ZONE);

  expect(convertValuesToFields(values, TIME_ZONE)).toEqual(FIELDS);
});

describe('a duplicate', () => {
  test('of an upcoming event is a week later, with its deadline', () => {
    expect(buildDuplicateFields(FIELDS, Date.parse('2027-01-01'))).toMatchObject({
      startsAt: '2027-03-08T04:00:00.000Z',
      endsAt: '2027-03-08T05:00:00.000Z',
      reserveDeadline: '2027-03-07T04:00:00.000Z',
    });
  });

  test('of a past event is on the next same weekday', () => {
    const duplicate = buildDuplicateFields(FIELDS, Date.parse('2027-04-01'));

    expect(duplicate.startsAt).toBe('2027-04-05T04:00:00.000Z');
  });
});
