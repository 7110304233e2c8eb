import {ALL_FORMATS, CustomSource, Input} from 'mediabunny';
import {getFileHandle} from '../opfs';
import {yieldToEventLoop} from '../yieldToEventLoop';
import {withFileAccess} from './fileAccess';

/** A file is read once, forward, so it needs no cache. */
const MAX_CACHE_BYTES = 256 * 1024;

/** Reads only the bytes that `task` needs, where a `Blob` would deliver all those between them too. */
export async function withLocalInput<Result>(
  path: string,
  task: (input: Input) => Promise<Result>,
): Promise<Result> {
  return withFileAccess(await getFileHandle(path), 'read-only', access => {
    const source = new CustomSource({
      maxCacheSize: MAX_CACHE_BYTES,
      getSize: () => access.getSize(),
      async read(start, end) {
        const bytes = new Uint8Array(end - start);
        access.read(bytes, {at: start});
        // A cancellation arrives as a message.
        await yieldToEventLoop();
        return bytes;
      },
    });
    const input = new Input({source, formats: ALL_FORMATS});
    return task(input).finally(() => input.dispose());
  });
}
