import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@testing/renderApp';

// The values are as version 0.1.0 wrote them.
const QUEUED_ITEM = {
  title: 'First interview',
  kind: 'interview',
  company: 'Aoba Bank',
  startsAt: '2099-01-12T03:30:00.000Z',
  endsAt: '2099-01-12T04:30:00.000Z',
  isDeadline: false,
  isDone: false,
  place: 'Online',
  memo: 'Join early.',
  eventId: null,
};
const REPORT_EDIT = {
  clientId: '7d1c3f0e-5b1a-4c55-9a57-0f1d2b3c4d5e',
  content: {
    industry: 'finance',
    companyCategory: 'Regional bank',
    gradYear: null,
    steps: [{ kind: 'other', date: null, place: '', action: '' }],
    message: '',
    status: 'draft',
  },
};

test('a change in queue.v1 reaches the server whole', async () => {
  const { api, session, launch } = createTestApp();
  const change = {
    collection: 'schedule-items',
    resourceId: 'item',
    method: 'PUT',
    body: QUEUED_ITEM,
  };
  await AsyncStorage.setItem(`user.${session.user.id}.queue.v1`, JSON.stringify([change]));

  await launch('/schedule');

  expect(api.scheduleItems.get('item')).toEqual({ ...QUEUED_ITEM, id: 'item' });
});

test('report text in reportEdit.new.v1 opens in the form', async () => {
  const { session, launch } = createTestApp({ role: 'offer_holder' });
  await AsyncStorage.setItem(
    `user.${session.user.id}.reportEdit.new.v1`,
    JSON.stringify(REPORT_EDIT),
  );

  await launch('/my-reports/new');

  expect(screen.getByLabelText('Company type')).toHaveDisplayValue('Regional bank');
});
