import {assertEqual, assertRejects, createAbortedSignal} from '../assertions';
import type {ContractContext, ContractSuite} from '../types';

const ENTRIES = ['assets/a.txt 5', 'project.json 2'];

async function createSampleArchive(
  {files, archive, directory}: ContractContext,
  signal?: AbortSignal,
): Promise<string> {
  const archivePath = `${directory}/My film 100%.kinoply`;
  await files.makeDirectory(`${directory}/source/assets`);
  await files.writeTextAtomic(`${directory}/source/project.json`, '{}');
  await files.writeTextAtomic(`${directory}/source/assets/a.txt`, 'media');
  await archive.createArchive(`${directory}/source`, archivePath, {signal});
  return archivePath;
}

async function describeEntries(
  {archive}: ContractContext,
  archivePath: string,
): Promise<string[]> {
  const entries = await archive.listEntries(archivePath);
  return entries.map(({path, byteCount}) => `${path} ${byteCount}`).sort();
}

export const archiveSuite: ContractSuite = {
  async 'an archive lists its files with their sizes'(context) {
    assertEqual(
      await describeEntries(context, await createSampleArchive(context)),
      ENTRIES,
    );
  },

  async 'only the chosen entries are extracted'(context) {
    const {archive, files, directory} = context;
    await files.makeDirectory(`${directory}/output`);
    await archive.extractEntries(
      await createSampleArchive(context),
      ['assets/a.txt'],
      `${directory}/output`,
    );
    assertEqual(await files.listDirectory(`${directory}/output`), ['assets']);
    assertEqual(
      await files.readText(`${directory}/output/assets/a.txt`),
      'media',
    );
  },

  async 'a new archive replaces an existing one'(context) {
    const archivePath = await createSampleArchive(context);
    await context.archive.createArchive(
      `${context.directory}/source/assets`,
      archivePath,
    );
    assertEqual(await describeEntries(context, archivePath), ['a.txt 5']);
  },

  async 'a file that is not an archive is refused'({archive, loadFixture}) {
    await assertRejects(archive.listEntries(await loadFixture('odd.png')));
  },

  async 'an aborted signal cancels the task'(context) {
    await assertRejects(
      createSampleArchive(context, createAbortedSignal()),
      'cancelled',
    );
  },
};
