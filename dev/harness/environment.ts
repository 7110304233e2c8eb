import {createServices} from '@/services/createServices';
import type {PickedFile} from '@/services/ports/system';
import {createBrowserPorts} from '../ports/createBrowserPorts';
import {copyPickedFile} from '../ports/pickers';

export const services = createServices(await createBrowserPorts());

/** The files from `Harness.selectFiles`, as a picker would return them. */
export function takeSelectedFiles(): Promise<PickedFile[]> {
  return Promise.all(
    [...document.querySelector('input')!.files!].map(copyPickedFile),
  );
}
