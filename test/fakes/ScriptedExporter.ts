import type {Exporter} from '@/services/export/Exporter';
import {PortError} from '@/services/ports/PortError';

/** Emits `events` on start, then waits for `finishJob`, `failJob` or a cancellation. */
export class ScriptedExporter implements Exporter {
  constructor(events = []) {
    this.events = events;
  }

  start(_project, _options, onEvent) {
    const result = new Promise((resolve, reject) => {
      this.finishJob = resolve;
      this.failJob = reject;
    });
    this.events.forEach(event => onEvent(event));
    return {
      result,
      cancel: () =>
        this.failJob(new PortError('cancelled', 'job was cancelled')),
    };
  }
}
