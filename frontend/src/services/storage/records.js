// Everything on the device is a versioned record under its own key: { version, data }.
import AsyncStorage from "@react-native-async-storage/async-storage";

const FORMAT_VERSION = 1;
const SET_ASIDE = "set-aside:";

/** A write that did not happen. The message is written for the user. */
class StorageError extends Error {
  constructor(cause) {
    super(
      /quota|full|space/i.test(`${cause.name} ${cause.message}`)
        ? "This device's storage for the app is full. Delete some old trips and try again."
        : "The device could not store this. Try again.",
      { cause },
    );
    this.name = "StorageError";
  }
}

const unreadableKeys = new Set();

function parseRecord(key, text, schema) {
  try {
    const { version, data } = JSON.parse(text);
    if (version === FORMAT_VERSION) {
      const record = schema.parse(data);
      unreadableKeys.delete(key);
      return record;
    }
  } catch {
    // Reported below, like a record from a newer release.
  }
  unreadableKeys.add(key);
  return null;
}

/** The record's data, or null when it is missing or cannot be read. */
export async function readRecord(key, schema) {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : parseRecord(key, text, schema);
  } catch {
    unreadableKeys.add(key);
    return null;
  }
}

/** The readable records among `keys`, in the same order. */
export async function readRecords(keys, schema) {
  if (keys.length === 0) return [];
  // One bad row fails a whole batch on Android, and must not take its neighbours with it.
  const records = await AsyncStorage.multiGet(keys).then(
    (pairs) => pairs.map(([key, text]) => text !== null && parseRecord(key, text, schema)),
    () => Promise.all(keys.map((key) => readRecord(key, schema))),
  );
  return records.filter(Boolean);
}

export async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).sort();
}

/** A record that could not be read is copied, untouched, before its key is used again. */
async function setAsideIfUnreadable(key) {
  if (!unreadableKeys.has(key)) return;
  const text = await AsyncStorage.getItem(key);
  if (text !== null) await AsyncStorage.setItem(`${SET_ASIDE}${key}:${Date.now()}`, text);
  unreadableKeys.delete(key);
}

async function change(key, apply) {
  try {
    await setAsideIfUnreadable(key);
    await apply();
  } catch (cause) {
    throw new StorageError(cause);
  }
}

export const writeRecord = (key, data) =>
  change(key, () => AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data })));

export const removeRecord = (key) => change(key, () => AsyncStorage.removeItem(key));

/** How many records have been found unreadable, now or on an earlier launch. */
export async function countUnreadable() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => unreadableKeys.has(key) || key.startsWith(SET_ASIDE)).length;
}
