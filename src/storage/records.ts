import type { MMKV } from 'react-native-mmkv';
import type { ZodMiniType } from 'zod/mini';

export type StoredRecord<Value> = {
  /** Gives nothing when the record is missing or damaged. */
  load: () => Value | undefined;

  /** Returns whether it was written. */
  save: (value: Value) => boolean;
};

/** A small record under a key of its own, so that damage to it costs nothing else. */
export function storedRecord<Value>(
  store: MMKV,
  key: string,
  schema: ZodMiniType<Value>
): StoredRecord<Value> {
  function load(): Value | undefined {
    try {
      return schema.safeParse(JSON.parse(store.getString(key) ?? '')).data;
    } catch {
      return undefined;
    }
  }

  function save(value: Value): boolean {
    try {
      store.set(key, JSON.stringify(value));
      return true;
    } catch {
      return false;
    }
  }

  return { load, save };
}
