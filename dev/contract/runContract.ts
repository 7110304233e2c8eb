import {createStagingDirectory, removeTemporaryPath} from '@/services/paths';
import {withTimeout} from '@/utils/withTimeout';
import {archiveSuite} from './suites/archive';
import {audioSuite} from './suites/audio';
import {encoderSuite} from './suites/encoder';
import {filesSuite} from './suites/files';
import {imagesSuite} from './suites/images';
import {systemSuite} from './suites/system';
import {videoSuite} from './suites/video';
import type {ContractPlatform, ContractResult, ContractTest} from './types';

const TEST_TIMEOUT_MS = 60_000;

const SUITES = {
  files: filesSuite,
  archive: archiveSuite,
  system: systemSuite,
  images: imagesSuite,
  video: videoSuite,
  encoder: encoderSuite,
  audio: audioSuite,
};

async function runTest(
  test: ContractTest,
  {ports, writeFixture}: ContractPlatform,
): Promise<void> {
  const directory = await createStagingDirectory(ports.files);
  try {
    await test({
      ...ports,
      directory,
      async loadFixture(name, fileName = name) {
        await writeFixture(name, `${directory}/${fileName}`);
        return `${directory}/${fileName}`;
      },
    });
  } finally {
    await removeTemporaryPath(ports.files, directory);
  }
}

/** Runs every test of the ports' contract in turn. */
export async function runContract(
  platform: ContractPlatform,
  onResult: (result: ContractResult) => void,
): Promise<void> {
  for (const [suiteName, suite] of Object.entries(SUITES)) {
    for (const [testName, test] of Object.entries(suite)) {
      const failure = await withTimeout(
        runTest(test, platform),
        TEST_TIMEOUT_MS,
        () => new Error(`exceeded ${TEST_TIMEOUT_MS} ms`),
        () => undefined,
      ).then(() => null, String);
      onResult({name: `${suiteName}: ${testName}`, failure});
    }
  }
}
