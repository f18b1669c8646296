import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Role } from 'react-native';

import { DOUBLE_TAP_MS } from '@/components/ui/Footer';
import { queryClient } from '@/core/sync/queryClient';

import { FakeWebSocket } from './FakeWebSocket';
import { advanceTime } from './renderApp';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Pauses first, so that consecutive presses are no double tap. */
export async function pressControl(role: Role, name: string | RegExp) {
  await advanceTime(DOUBLE_TAP_MS);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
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

export async function refetchQueries() {
  act(() => void queryClient.refetchQueries({ type: 'active' }));
  await advanceTime();
}

export async function waitForReconnection() {
  await advanceTime(HEALTH_CHECK_INTERVAL_MS);
  await advanceTime();
}

export function countVisibleTexts(text: string | RegExp) {
  return screen.queryAllByText(text).length;
}

export async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
