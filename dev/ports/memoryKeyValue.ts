import type {KeyValuePort} from '@/services/ports/storage';

export function createMemoryKeyValue(): KeyValuePort {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
  };
}
