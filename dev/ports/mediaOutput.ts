import {
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type IsobmffOutputFormatOptions,
} from 'mediabunny';
import {openWritable} from './opfs';

const WRITE_CHUNK_BYTE_COUNT = 256 * 1024;

export async function createMp4Output(
  path: string,
  options?: IsobmffOutputFormatOptions,
): Promise<Output> {
  return new Output({
    format: new Mp4OutputFormat(options),
    target: new StreamTarget(await openWritable(path), {
      chunked: true,
      chunkSize: WRITE_CHUNK_BYTE_COUNT,
    }),
  });
}

/** Completes the file once `write` has added its tracks and their media. */
export async function writeMp4File(
  path: string,
  options: IsobmffOutputFormatOptions,
  write: (output: Output) => Promise<void>,
): Promise<void> {
  const output = await createMp4Output(path, options);
  try {
    await write(output);
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
}
