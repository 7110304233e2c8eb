import {LIMITS} from '@/engine/film/constants';
import type {Asset} from '@/engine/film/model';
import {IMAGE_TOO_LARGE} from '@/engine/film/validation';
import {createId} from '@/utils/createId';
import {UserError} from '@/utils/UserError';
import type {MediaStore} from './MediaStore';
import {getExtension, removeTemporaryPath} from './paths';
import type {MediaInfo} from './ports/media';
import type {Ports} from './ports/Ports';
import type {TaskOptions} from './ports/storage';
import type {PickedFile} from './ports/system';
import {UNUSABLE_FILE, toUserError} from './toUserError';

const TRIAL_DECODE_SIDE = 128;

export interface ImportOptions extends TaskOptions {
  requiresSound?: boolean;
}

export interface ImportFailure {
  fileName: string;
  error: UserError;
}

export interface ImportResult {
  assets: Asset[];
  failures: ImportFailure[];
}

/** One error that names each failed file and its cause. */
export function combineImportFailures(
  failures: readonly ImportFailure[],
): UserError {
  const causes = failures.map(
    ({fileName, error}) => `${fileName}: ${error.detail ?? error.message}`,
  );
  return new UserError(failures[0].error.message, causes.join('\n'));
}

export class ImportService {
  constructor(
    private readonly ports: Pick<Ports, 'files' | 'decoder'>,
    private readonly mediaStore: MediaStore,
  ) {}

  /** A file that fails does not stop the others. Cancelling skips the files not yet imported. */
  async importFiles(
    pickedFiles: readonly PickedFile[],
    {signal, onProgress, requiresSound = false}: ImportOptions = {},
  ): Promise<ImportResult> {
    const result: ImportResult = {assets: [], failures: []};
    for (const [index, file] of pickedFiles.entries()) {
      try {
        if (!signal?.aborted) {
          result.assets.push(await this.importFile(file, requiresSound));
        }
      } catch (error) {
        result.failures.push({
          fileName: file.name,
          error: toUserError(error, UNUSABLE_FILE),
        });
      }
      if (file.path !== null) {
        await removeTemporaryPath(this.ports.files, file.path);
      }
      onProgress?.((index + 1) / pickedFiles.length);
    }
    return result;
  }

  private async importFile(
    {path, name}: PickedFile,
    requiresSound: boolean,
  ): Promise<Asset> {
    if (path === null) {
      throw new UserError(
        UNUSABLE_FILE,
        "It couldn't be copied to this device.",
      );
    }
    const info = await this.ports.decoder.probeMedia(path);
    if (info.width * info.height > LIMITS.imagePixelCount) {
      throw new UserError(UNUSABLE_FILE, IMAGE_TOO_LARGE);
    }
    if (requiresSound && !info.hasAudio) {
      throw new UserError(UNUSABLE_FILE, 'It has no sound.');
    }
    await this.decodeFirstFrame(path, info);
    const hash = await this.mediaStore.addFile(path);
    return {
      id: createId(),
      localPath: `assets/${hash}${getExtension(path)}`,
      type: info.type,
      name,
      durationMs:
        info.durationUs === null ? null : Math.round(info.durationUs / 1000),
      width: info.width,
      height: info.height,
      hash,
    };
  }

  /** A valid header can precede data that does not decode. */
  private async decodeFirstFrame(
    path: string,
    {type}: MediaInfo,
  ): Promise<void> {
    const {decoder} = this.ports;
    if (type === 'image') {
      (await decoder.decodeImage(path, TRIAL_DECODE_SIDE)).release();
    } else if (type === 'video') {
      const source = await decoder.openFrameSource(path, TRIAL_DECODE_SIDE);
      try {
        (await source.getFrameAt(0)).release();
      } finally {
        source.close();
      }
    }
  }
}
