import type {Asset, Project} from '@/engine/film/model';
import type {SoundAnalysis} from '@/engine/sound/analysis';
import {Mixer, type PcmSource} from '@/engine/sound/Mixer';
import {SAMPLE_RATE, msToSamples} from '@/engine/sound/pcmFormat';
import {findAudibleAsset} from '@/engine/sound/voices';
import type {MediaStore} from '@/services/MediaStore';
import {
  startWallClock,
  type StartPlaybackClock,
} from '@/services/player/PlaybackClock';
import {throwIfCancelled} from '@/services/ports/PortError';
import type {Ports} from '@/services/ports/Ports';
import {analyzeSound} from './analyzeSound';
import {PcmCache, SILENT_SOURCE} from './PcmCache';
import {SoundClock} from './SoundClock';

/** Each file access waits for a frame to be drawn, so short blocks would fall behind the picture. */
const EXPORT_BLOCK_SAMPLE_COUNT = 2 * SAMPLE_RATE;

/** Each asset and speed that the film plays, once. */
function* listAudibleSources(
  project: Project,
): Generator<{asset: Asset; speed: number}> {
  const seenKeys = new Set<string>();
  for (const lane of project.lanes) {
    for (const clip of lane.clips) {
      const asset = findAudibleAsset(project, lane, clip);
      if (asset && !seenKeys.has(asset.hash + clip.speed)) {
        seenKeys.add(asset.hash + clip.speed);
        yield {asset, speed: clip.speed};
      }
    }
  }
}

/** A film's sound: decoded ahead of time, played, mixed for export, and analysed. */
export class SoundService {
  private readonly pcmCache: PcmCache;
  private projectToPrepare: Project | null = null;

  constructor(
    private readonly ports: Pick<Ports, 'files' | 'audio'>,
    mediaStore: MediaStore,
  ) {
    this.pcmCache = new PcmCache(ports, mediaStore);
  }

  /** Decodes and stretches the film's sounds one at a time, so that playback need not wait for them. */
  async prepareSound(project: Project): Promise<void> {
    this.projectToPrepare = project;
    for (const {asset, speed} of listAudibleSources(project)) {
      await this.openSourceOrSilence(asset, speed);
      if (this.projectToPrepare !== project) {
        return;
      }
    }
  }

  startPlayback: StartPlaybackClock = (getProject, startMs) => {
    if (listAudibleSources(getProject()).next().done) {
      return startWallClock(startMs);
    }
    this.pcmCache.forgetSources();
    const mixer = new Mixer(
      (asset, speed) => this.openSourceOrSilence(asset, speed),
      msToSamples(startMs),
    );
    try {
      return new SoundClock(
        this.ports.audio.openOutput(),
        sampleCount => mixer.mixNextBlock(getProject(), sampleCount),
        startMs,
      );
    } catch {
      // The system withholds the output during a phone call.
      return startWallClock(startMs);
    }
  };

  /** Writes `durationMs` of the mix to `pcmPath`. Returns false, and writes nothing, for a film with no sound. */
  async writeMix(
    project: Project,
    durationMs: number,
    pcmPath: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    this.pcmCache.forgetSources();
    let hasSound = false;
    for (const {asset, speed} of listAudibleSources(project)) {
      throwIfCancelled(signal);
      hasSound =
        (await this.pcmCache.openSource(asset, speed)).sampleCount > 0 ||
        hasSound;
    }
    const mixer = new Mixer(
      (asset, speed) => this.pcmCache.openSource(asset, speed),
      0,
    );
    for (
      let remaining = hasSound ? msToSamples(durationMs) : 0;
      remaining > 0;
      remaining -= EXPORT_BLOCK_SAMPLE_COUNT
    ) {
      throwIfCancelled(signal);
      const block = await mixer.mixNextBlock(
        project,
        Math.min(remaining, EXPORT_BLOCK_SAMPLE_COUNT),
      );
      await this.ports.files.appendBytes(
        pcmPath,
        new Uint8Array(block.buffer, block.byteOffset, block.byteLength),
      );
    }
    return hasSound;
  }

  async analyzeAsset(asset: Asset): Promise<SoundAnalysis> {
    this.pcmCache.forgetSources();
    return analyzeSound(await this.pcmCache.openSource(asset, 1));
  }

  private openSourceOrSilence(asset: Asset, speed: number): Promise<PcmSource> {
    return this.pcmCache.openSource(asset, speed).catch(() => SILENT_SOURCE);
  }
}
