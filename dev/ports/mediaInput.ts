import {ALL_FORMATS, BlobSource, Input} from 'mediabunny';
import {openFile} from './opfs';

export async function openInput(path: string): Promise<Input> {
  return new Input({
    source: new BlobSource(await openFile(path)),
    formats: ALL_FORMATS,
  });
}

export async function withInput<Result>(
  path: string,
  task: (input: Input) => Promise<Result>,
): Promise<Result> {
  const input = await openInput(path);
  try {
    return await task(input);
  } finally {
    input.dispose();
  }
}

/** The time of the first presented video frame in seconds, or 0. An edit list hides earlier frames. */
export async function getOriginSeconds(input: Input): Promise<number> {
  const track = await input.getPrimaryVideoTrack();
  return Math.max(0, (await track?.getFirstTimestamp()) ?? 0);
}
