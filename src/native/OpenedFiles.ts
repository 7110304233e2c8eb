import type {PickedFile, Unsubscribe} from '@/services/ports/system';
import {TaskQueue} from '@/utils/TaskQueue';

type Listener = (file: PickedFile) => void;

/** Holds each file that the system opens with the app until there is a listener to report it to. */
export class OpenedFiles {
  private readonly queue = new TaskQueue();
  private readonly listeners = new Set<Listener>();
  private notifySubscribed: (() => void) | undefined;

  /** `stageUri` must not reject. */
  constructor(
    private readonly stageUri: (uri: string) => Promise<PickedFile>,
  ) {}

  /** Resolves once the file has been reported. */
  addUri(uri: string): Promise<void> {
    return this.queue.runTask(async () => {
      // Staging waits too, so that the clean-up at launch cannot remove the copy.
      const file = await this.runWithListener(() => this.stageUri(uri));
      await this.runWithListener(() =>
        [...this.listeners].forEach(listener => listener(file)),
      );
    });
  }

  subscribe(listener: Listener): Unsubscribe {
    this.listeners.add(listener);
    this.notifySubscribed?.();
    return () => {
      this.listeners.delete(listener);
    };
  }

  private async runWithListener<Result>(
    task: () => Result | Promise<Result>,
  ): Promise<Result> {
    while (this.listeners.size === 0) {
      await new Promise<void>(resolve => {
        this.notifySubscribed = resolve;
      });
    }
    return task();
  }
}
