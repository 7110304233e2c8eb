import {appendFileSync, readFileSync, writeFileSync} from 'node:fs';
import {samplePixel} from '../helpers/pixels';
import {readSurface} from '../helpers/skia';

/** Writes one line of JSON per frame: the colour of its centre pixel. */
export class FakeEncoder {
  supportsFormat = async () => true;

  async openPart(path) {
    writeFileSync(path, '');
    return {
      addFrame: async surface =>
        appendFileSync(
          path,
          `${JSON.stringify(samplePixel(readSurface(surface)))}\n`,
        ),
      finish: async () => undefined,
      abort: async () => undefined,
    };
  }

  async assembleParts(partPaths, _pcmPath, outputPath) {
    writeFileSync(
      outputPath,
      partPaths.map(path => readFileSync(path, 'utf8')).join(''),
    );
  }
}

export function readEncodedColors(path) {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
