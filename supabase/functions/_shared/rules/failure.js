/** The one error type, in the app and the functions. The app's `errors.<code>` texts turn a code into words. */
export class Failure extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.name = 'Failure';
    this.code = code;
  }
}

export const codeOf = (error) => (error instanceof Failure ? error.code : 'unknown');
