/** A refusal or failure whose `message` and `detail` are written for the user. */
export class UserError extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.name = 'UserError';
    this.detail = detail;
  }
}
