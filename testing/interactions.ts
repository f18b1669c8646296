import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FakeWebSocket } from './FakeWebSocket';
import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function receiveChangeSignal(topic: string) {
  const data = JSON.stringify({ type: 'changed', topics: [topic] });
  const onMessage = FakeWebSocket.instances.at(-1)?.onmessage;
  if (!onMessage) throw new Error(`no live socket is listening for topic=${topic}`);
  act(() => onMessage({ data }));
  await advanceTime();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
