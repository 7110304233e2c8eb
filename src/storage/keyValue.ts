import {createMMKV} from 'react-native-mmkv';
import {withPortErrors} from '@/native/errors';
import type {KeyValuePort} from '@/services/ports/storage';

export function createKeyValue(): KeyValuePort {
  const storage = createMMKV({id: 'kinoply'});
  return withPortErrors<KeyValuePort>({
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: key => storage.remove(key),
  });
}
