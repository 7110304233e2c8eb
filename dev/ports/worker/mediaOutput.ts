import {
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type IsobmffOutputFormatOptions,
  type StreamTargetChunk,
} from 'mediabunny';
import {openFileAccess} from './fileAccess';

export interface Mp4File {
  output: Output;
  /** Releases the encoders and the file, whether or not the output was finalized. */
  close(): Promise<void>;
}

export async function openMp4File(
  file: FileSystemFileHandle,
  options?: IsobmffOutputFormatOptions,
): Promise<Mp4File> {
  const access = await openFileAccess(file, 'readwrite');
  access.truncate(0);
  const output = new Output({
    format: new Mp4OutputFormat(options),
    target: new StreamTarget(
      new WritableStream<StreamTargetChunk>({
        write({data, position}) {
          access.write(data, {at: position});
        },
      }),
    ),
  });
  return {
    output,
    async close() {
      if (output.state !== 'finalized') {
        await output.cancel().catch(() => undefined);
      }
      access.close();
    },
  };
}

/** Completes the file once `write` has added its tracks and their media. */
export async function writeMp4File(
  file: FileSystemFileHandle,
  options: IsobmffOutputFormatOptions,
  write: (output: Output) => Promise<void>,
): Promise<void> {
  const {output, close} = await openMp4File(file, options);
  try {
    await write(output);
    await output.finalize();
  } finally {
    await close();
  }
}
