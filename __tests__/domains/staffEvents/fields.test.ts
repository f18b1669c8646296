import { mergeEdits } from '@/domains/staffEvents/fields';
import { getEventFields } from '@/domains/staffEvents/formValues';
import { buildEvent } from '@testing/factories';

const base = getEventFields(buildEvent({ startsAt: '2027-03-01T04:00:00Z' }), 'Asia/Tokyo');

test('edits of different fields are both kept', () => {
  const merged = mergeEdits({
    base,
    local: { ...base, title: 'Local title' },
    remote: { ...base, venue: 'Remote venue' },
  });

  expect(merged).toEqual({ ...base, title: 'Local title', venue: 'Remote venue' });
});

test('the local edit of a field replaces the remote one', () => {
  const local = { ...base, title: 'Local title' };

  expect(mergeEdits({ base, local, remote: { ...base, title: 'Remote title' } })).toEqual(local);
});

test('a local end is never combined with a remote start', () => {
  const local = { ...base, endsAt: '2027-03-01T06:00:00.000Z' };
  const remote = {
    ...base,
    startsAt: '2027-02-20T04:00:00.000Z',
    endsAt: '2027-02-20T05:00:00.000Z',
  };

  expect(mergeEdits({ base, local, remote })).toEqual(local);
});
