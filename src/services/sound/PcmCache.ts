import type {Asset} from '@/engine/film/model';
import type {PcmSource} from '@/engine/sound/Mixer';
import {BYTES_PER_PCM_FRAME} from '@/engine/sound/pcmFormat';
import type {MediaStore} from '@/services/MediaStore';
import {
  getParentDirectory,
  getPcmFileName,
  getSoundCacheRoot,
  removeTemporaryPath,
} from '@/services/paths';
import {hasErrorCode} from '@/services/ports/PortError';
import type {Ports} from '@/services/ports/Ports';
import {UNUSABLE_FILE} from '@/services/toUserError';
import {UserError} from '@/utils/UserError';

export const SILENT_SOURCE: PcmSource = {
  sampleCount: 0,
  readSamples: async () => new Int16Array(0),
};

/** Decodes each sound once, and stretches it once per speed, into files in the cache directory. */
export class PcmCache {
  private readonly sourcesByPath = new Map<string, Promise<PcmSource>>();
  private readonly pendingPaths = new Set<string>();

  constructor(
    private readonly ports: Pick<Ports, 'files' | 'audio'>,
    private readonly mediaStore: MediaStore,
  ) {}

  /** Missing media is silent. A failure is remembered until `forgetSources`. */
  async openSource(asset: Asset, speed: number): Promise<PcmSource> {
    const mediaPath = await this.mediaStore.findPath(asset.hash);
    if (mediaPath === null) {
      return SILENT_SOURCE;
    }
    const path = this.getPcmPath(asset, speed);
    let source = this.sourcesByPath.get(path);
    if (!source) {
      this.pendingPaths.add(path);
      source = this.createSource(asset, speed, mediaPath).finally(() =>
        this.pendingPaths.delete(path),
      );
      this.sourcesByPath.set(path, source);
    }
    return source;
  }

  /** Makes the next `openSource` look at the disk again, where a file may have been purged. */
  forgetSources(): void {
    for (const path of this.sourcesByPath.keys()) {
      if (!this.pendingPaths.has(path)) {
        this.sourcesByPath.delete(path);
      }
    }
  }

  private getPcmPath(asset: Asset, speed: number): string {
    return `${getSoundCacheRoot(this.ports.files)}/${asset.hash}/${getPcmFileName(speed)}`;
  }

  private async createSource(
    asset: Asset,
    speed: number,
    mediaPath: string,
  ): Promise<PcmSource> {
    const {files, audio} = this.ports;
    const path = this.getPcmPath(asset, speed);
    if (speed !== 1 && (await this.openSource(asset, 1)).sampleCount === 0) {
      return SILENT_SOURCE;
    }
    if (!(await files.exists(path))) {
      const partialPath = `${path}.partial`;
      try {
        await files.makeDirectory(getParentDirectory(path));
        await files.removePath(partialPath);
        await (speed === 1
          ? audio.extractPcm(mediaPath, partialPath)
          : audio.stretchPcm(this.getPcmPath(asset, 1), partialPath, speed));
        await files.moveFile(partialPath, path);
      } catch (error) {
        await removeTemporaryPath(files, partialPath);
        throw hasErrorCode(error, 'unsupportedMedia')
          ? new UserError(
              UNUSABLE_FILE,
              `${asset.name}: ${error.message} Mute its clip to go on without the sound.`,
            )
          : error;
      }
    }
    return {
      sampleCount: Math.floor(
        (await files.getSize(path)) / BYTES_PER_PCM_FRAME,
      ),
      async readSamples(firstSample, sampleCount) {
        const bytes = await files.readBytes(
          path,
          firstSample * BYTES_PER_PCM_FRAME,
          sampleCount * BYTES_PER_PCM_FRAME,
        );
        return new Int16Array(
          bytes.buffer,
          bytes.byteOffset,
          bytes.byteLength / Int16Array.BYTES_PER_ELEMENT,
        );
      },
    };
  }
}
