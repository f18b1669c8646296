/** Data that exists only on the phone. It survives an expired session but not a sign-out. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { listKeys, removeItemsByPrefix } from './chunkedStorage';
import { createSerializer } from './serialize';

const runExclusively = createSerializer();

function getKeyPrefix(userId: string): string {
  return `user.${userId}.`;
}

/** `name` ends in a format version, such as "queue.v1". Resolves to null if nothing is stored. */
export async function readUserItem(userId: string, name: string): Promise<unknown> {
  const json = await runExclusively(() => AsyncStorage.getItem(getKeyPrefix(userId) + name));
  return JSON.parse(json ?? 'null');
}

export function writeUserItem(userId: string, name: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  return runExclusively(() => AsyncStorage.setItem(getKeyPrefix(userId) + name, json));
}

export function deleteUserItem(userId: string, name: string): Promise<void> {
  return runExclusively(() => AsyncStorage.removeItem(getKeyPrefix(userId) + name));
}

/** The stored values whose names start with `namePrefix`. */
export async function readUserItems(userId: string, namePrefix: string): Promise<unknown[]> {
  const entries = await runExclusively(async () =>
    AsyncStorage.multiGet(await listKeys(getKeyPrefix(userId) + namePrefix)),
  );
  return entries.map(([, json]) => JSON.parse(json ?? 'null'));
}

export function deleteUserStorage(userId: string): Promise<void> {
  return runExclusively(() => removeItemsByPrefix(getKeyPrefix(userId)));
}
