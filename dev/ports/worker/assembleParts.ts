import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Input,
  type Output,
} from 'mediabunny';
import {withLocalInput} from './localInput';
import {writeMp4File} from './mediaOutput';

async function copyVideoPackets(
  partPaths: string[],
  source: EncodedVideoPacketSource,
  signal: AbortSignal,
  addSoundUntil: (seconds: number) => Promise<void> | undefined,
): Promise<void> {
  let offsetSeconds = 0;
  for (const partPath of partPaths) {
    await withLocalInput(partPath, async input => {
      const track = (await input.getPrimaryVideoTrack())!;
      const decoderConfig = (await track.getDecoderConfig())!;
      for await (const packet of new EncodedPacketSink(track).packets()) {
        signal.throwIfAborted();
        const timestamp = packet.timestamp + offsetSeconds;
        // The muxer holds in memory whatever one track has ahead of the other.
        await addSoundUntil(timestamp);
        await source.add(packet.clone({timestamp}), {decoderConfig});
      }
      offsetSeconds += await track.computeDuration();
    });
  }
  source.close();
}

/** Returns a function that copies the packets of `input` up to a time. */
async function addSoundTrack(
  input: Input,
  output: Output,
): Promise<(seconds: number) => Promise<void>> {
  const track = (await input.getPrimaryAudioTrack())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const packets = new EncodedPacketSink(track);
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  let packet = await packets.getFirstPacket();
  return async seconds => {
    while (packet && packet.timestamp <= seconds) {
      await source.add(packet, {decoderConfig});
      packet = await packets.getNextPacket(packet);
    }
  };
}

export async function assembleParts(
  partPaths: string[],
  soundPath: string | null,
  outputFile: FileSystemFileHandle,
  signal: AbortSignal,
): Promise<void> {
  const codec = await withLocalInput(partPaths[0], async input =>
    (await input.getPrimaryVideoTrack())?.getCodec(),
  );
  const writeFilm = (sound?: Input): Promise<void> =>
    writeMp4File(outputFile, {}, async output => {
      const videoSource = new EncodedVideoPacketSource(codec!);
      output.addVideoTrack(videoSource);
      const addSoundUntil = sound && (await addSoundTrack(sound, output));
      await output.start();
      await copyVideoPackets(partPaths, videoSource, signal, seconds =>
        addSoundUntil?.(seconds),
      );
      await addSoundUntil?.(Infinity);
    });
  await (soundPath === null
    ? writeFilm()
    : withLocalInput(soundPath, writeFilm));
}
