import { act, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { showToast } from '@/core/toast';
import { size } from '@/tokens';
import { buildMessage } from '@testing/contentFactories';
import { buildEvent, buildReservation } from '@testing/factories';
import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { buildReport } from '@testing/reportFactories';
import { buildRosterEntry } from '@testing/rosterFactories';
import { buildItem } from '@testing/scheduleFactories';

type Element = typeof screen.root;

function isTextInput(element: Element) {
  return String(element.type) === 'TextInput';
}

/** A pressable renders a host view with `onClick`. */
function isControl(element: Element) {
  return typeof element.type === 'string' && (isTextInput(element) || !!element.props.onClick);
}

function getTextContent(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function listControlFaults(control: Element) {
  const { props } = control;
  const label = props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(control);
  const { minWidth, minHeight } = StyleSheet.flatten(props.style) ?? {};
  // A text input has a native role, and fills the width of its row.
  const isInput = isTextInput(control);
  const faults = [
    !label && 'no label',
    !isInput && !props.role && 'no role',
    !isInput && !(minWidth >= size.touchTarget) && `minWidth=${minWidth}`,
    !(minHeight >= size.touchTarget) && `minHeight=${minHeight}`,
    // VoiceOver cannot reach a control inside another.
    control.findAll(isControl).length > 1 && 'contains another control',
  ];
  return faults.filter(Boolean).map((fault) => `${label}: ${fault}`);
}

async function launchWithContent(user: Parameters<typeof createTestApp>[0], path: string) {
  const { api, launch } = createTestApp(user);
  const reservedEvent = buildEvent({ id: 'reserved', onlineUrl: 'https://meet.test/' });
  const item = buildItem({ isDeadline: true });
  api.events = [buildEvent({ id: 'open' }), reservedEvent];
  api.reservations = [buildReservation(reservedEvent)];
  api.scheduleItems.set(item.id, item);
  api.mock.onGet('/reports').reply(200, { items: [buildReport()] });
  api.mock.onGet('/advisor-messages').reply(200, { items: [buildMessage(), buildMessage()] });
  api.mock
    .onGet('/events/reserved/reservations')
    .reply(200, { event: reservedEvent, items: [buildRosterEntry()] });
  await launch(path);
}

test.each([
  ['/sign-in', null],
  ['/profile-setup', { isProfileComplete: false }],
  ['/', {}],
  ['/events/reserved', {}],
  ['/events/reserved/ticket', {}],
  ['/events/open/reserve', {}],
  ['/schedule', {}],
  ['/schedule-items/new', {}],
  ['/reports', {}],
  ['/advice', {}],
  ['/search', {}],
  ['/settings', {}],
  ['/my-reports/new', { role: 'offer_holder' }],
  ['/console/events/new', { role: 'staff' }],
  ['/console/events/reserved/roster', { role: 'staff' }],
] as const)('every control on %s has a role, a label and a 44-point target', async (path, user) => {
  await launchWithContent(user, path);

  const controls = screen.UNSAFE_root.findAll(isControl);

  expect(screen).toHavePathname(path);
  expect(controls.length).toBeGreaterThan(1);
  expect(controls.flatMap(listControlFaults)).toEqual([]);
});

test('a field error is announced', async () => {
  const { device, launch } = createTestApp(null);
  await launch();

  await pressButton('Send sign-in link');

  expect(device.screenReader.announceMessage).toHaveBeenCalledWith('Enter one e-mail address.');
});

test('a toast stays for as long as the user needs to reach it', async () => {
  const { device, launch } = createTestApp();
  device.screenReader.getTimeoutMs.mockResolvedValue(20_000);
  await launch();

  act(() => showToast('Deleted'));
  await advanceTime(19_000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});
