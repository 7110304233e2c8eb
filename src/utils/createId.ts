import {v4 as createUuid} from 'uuid';

/** Returns a version 4 UUID. Ids are not secrets, and Hermes has no `crypto`. */
export function createId(): string {
  return createUuid({
    random: Uint8Array.from({length: 16}, () => Math.random() * 256),
  });
}
