import {CHANNEL_COUNT, SAMPLE_RATE} from '@/engine/sound/pcmFormat';
import {DRUM_PATTERNS, synthesizeDrums} from '../drumPattern';
import {encodeWav} from '../encodeWav';

const BPM = 120;
const STEP_SECONDS = 15 / BPM;
const STEPS_PER_BAR = 16;
/** A minor, F, C and G, one per bar, in semitones from the A at 220 Hz. */
const CHORDS = [
  [0, 3, 7, 12],
  [-4, 0, 3, 8],
  [3, 7, 10, 15],
  [-2, 2, 5, 10],
];
const DRUM_GAIN = 0.65;
const FULL_SCALE = 32_767;

function getPluckLevel(
  semitones: number,
  time: number,
  noteSeconds: number,
): number {
  const age = time % noteSeconds;
  const phase = 2 * Math.PI * 220 * 2 ** (semitones / 12) * age;
  const envelope = Math.min(1, age * 300) * (1 - age / noteSeconds) ** 2;
  return envelope * Math.sin(phase + envelope * Math.sin(2 * phase));
}

/** A bass on each eighth note under an arpeggio on each sixteenth. */
function getMelodyLevel(time: number): number {
  const step = Math.floor(time / STEP_SECONDS);
  const chord = CHORDS[Math.floor(step / STEPS_PER_BAR) % CHORDS.length];
  return (
    0.2 * getPluckLevel(chord[0] - 24, time, 2 * STEP_SECONDS) +
    0.09 * getPluckLevel(chord[step % chord.length] + 12, time, STEP_SECONDS)
  );
}

/** A WAV file with a beat on every half second. */
export function synthesizeMusic(
  style: keyof typeof DRUM_PATTERNS,
  seconds: number,
): Promise<Blob> {
  const data = synthesizeDrums(DRUM_PATTERNS[style], BPM, seconds).map(
    (drums, index) =>
      DRUM_GAIN * drums +
      FULL_SCALE *
        getMelodyLevel(Math.floor(index / CHANNEL_COUNT) / SAMPLE_RATE),
  );
  return encodeWav(data);
}
