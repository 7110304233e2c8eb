import {assertEqual, assertRejects, assertTrue} from '../assertions';
import type {ContractSuite} from '../types';

const UNUSUAL_NAME = 'Café 100% #1?.txt';

export const filesSuite: ContractSuite = {
  async 'text keeps every Unicode character'({files, directory}) {
    const text = 'مرحبا 👨‍👩‍👧‍👦 é\n';
    await files.writeTextAtomic(`${directory}/a`, text);
    assertEqual(await files.readText(`${directory}/a`), text);
  },

  async 'an atomic write replaces the file and leaves no other'({
    files,
    directory,
  }) {
    await files.writeTextAtomic(`${directory}/a`, 'the longer first text');
    await files.writeTextAtomic(`${directory}/a`, 'second');
    assertEqual(await files.readText(`${directory}/a`), 'second');
    assertEqual(await files.listDirectory(directory), ['a']);
  },

  async 'appends land in call order'({files, directory}) {
    await Promise.all(
      [1, 2, 3].map(value =>
        files.appendBytes(`${directory}/a`, Uint8Array.of(value)),
      ),
    );
    assertEqual(
      [...(await files.readBytes(`${directory}/a`, 0, 3))],
      [1, 2, 3],
    );
  },

  async 'an append takes only its view, as it is at the call'({
    files,
    directory,
  }) {
    const bytes = Uint8Array.of(1, 2, 3, 4);
    const append = files.appendBytes(`${directory}/a`, bytes.subarray(1, 3));
    bytes.fill(0);
    await append;
    assertEqual([...(await files.readBytes(`${directory}/a`, 0, 4))], [2, 3]);
  },

  async 'a read stops at the end of the file'({files, directory}) {
    await files.appendBytes(`${directory}/a`, Uint8Array.of(1, 2, 3));
    assertEqual([...(await files.readBytes(`${directory}/a`, 2, 10))], [3]);
    assertEqual([...(await files.readBytes(`${directory}/a`, 5, 10))], []);
  },

  async 'the hash is hexadecimal SHA-256'({files, directory}) {
    await files.writeTextAtomic(`${directory}/a`, 'abc');
    assertEqual(
      await files.hashFile(`${directory}/a`),
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  },

  async 'a copy has the content of its source, under any name'({
    files,
    directory,
  }) {
    await files.writeTextAtomic(`${directory}/a`, 'abc');
    await files.copyFile(`${directory}/a`, `${directory}/${UNUSUAL_NAME}`);
    assertEqual(await files.readText(`${directory}/${UNUSUAL_NAME}`), 'abc');
  },

  async 'a move leaves only the target'({files, directory}) {
    await files.writeTextAtomic(`${directory}/${UNUSUAL_NAME}`, 'abc');
    await files.moveFile(`${directory}/${UNUSUAL_NAME}`, `${directory}/b`);
    assertEqual(await files.listDirectory(directory), ['b']);
    assertEqual(await files.getSize(`${directory}/b`), 3);
  },

  async 'a directory is made with its parents, also twice'({files, directory}) {
    await files.makeDirectory(`${directory}/a/b`);
    await files.makeDirectory(`${directory}/a/b`);
    assertEqual(await files.exists(`${directory}/a/b`), true);
  },

  async 'a tree is removed, also twice'({files, directory}) {
    await files.makeDirectory(`${directory}/a/b`);
    await files.writeTextAtomic(`${directory}/a/b/c`, 'abc');
    await files.removePath(`${directory}/a`);
    await files.removePath(`${directory}/a`);
    assertEqual(await files.exists(`${directory}/a`), false);
  },

  async 'a missing directory lists as empty'({files, directory}) {
    assertEqual(await files.listDirectory(`${directory}/missing`), []);
  },

  async 'a missing file is notFound'({files, directory}) {
    const path = `${directory}/missing`;
    await assertRejects(files.readText(path), 'notFound');
    await assertRejects(files.readBytes(path, 0, 1), 'notFound');
    await assertRejects(files.getSize(path), 'notFound');
    await assertRejects(files.hashFile(path), 'notFound');
    await assertRejects(files.copyFile(path, `${directory}/b`), 'notFound');
  },

  async 'there is free space'({files}) {
    const freeBytes = await files.getFreeBytes();
    assertTrue(freeBytes > 0, `getFreeBytes returned ${freeBytes}`);
  },
};
