/** A refused action. `message` is shown to the user as it is. */
export class ValidationError extends Error {
  /** The form field to show the message beside. */
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}
