/** The cause of a skipped feature or a refused file. The admin reads `message` as it is. */
export class ImportProblem extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
