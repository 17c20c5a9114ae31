/** An expected end to an import. `code` is `unreadable`, `no_recipe` or `timeout`. */
export class ImportFailure extends Error {
  constructor(code, options) {
    super(`Import failed: ${code}`, options);
    this.code = code;
  }
}
