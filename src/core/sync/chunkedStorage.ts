/** Stores JSON texts that can exceed AsyncStorage's limit of about 2 MB an entry on Android. */
import AsyncStorage from '@react-native-async-storage/async-storage';

// A UTF-16 unit takes at most 3 bytes in UTF-8.
const CHUNK_LENGTH = 500_000;
// Ends a value, so that surplus chunks of a longer, older one are not read. JSON escapes it.
const END_MARKER = '\u0004';
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  for (let start = 0; start < value.length;) {
    let end = start + CHUNK_LENGTH;
    if (HIGH_SURROGATE.test(value.charAt(end - 1))) end += 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function writeChunkedItem(key: string, value: string): Promise<void> {
  const chunks = [...splitIntoChunks(value), END_MARKER];
  await AsyncStorage.multiSet(chunks.map((chunk, index) => [`${key}#${index}`, chunk]));
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the values whose keys start with `prefix`, by key. */
export async function readChunkedItems(prefix: string): Promise<Map<string, string>> {
  const chunkByKey = new Map(await AsyncStorage.multiGet(await listKeys(prefix)));
  const valueByKey = new Map<string, string>();
  for (const chunkKey of chunkByKey.keys()) {
    if (!chunkKey.endsWith('#0')) continue;
    const key = chunkKey.slice(0, -'#0'.length);
    let value = '';
    for (let index = 0; ; index += 1) {
      const chunk = chunkByKey.get(`${key}#${index}`);
      if (!chunk || chunk === END_MARKER) break;
      value += chunk;
    }
    valueByKey.set(key, value);
  }
  return valueByKey;
}

export async function removeItemsByPrefix(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
