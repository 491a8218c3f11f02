export type ImportFileErrorCode =
  /** The file exceeds the size limit. */
  | 'fileTooLarge'
  /** The text files of an archive exceed the size limit when expanded. */
  | 'contentTooLarge'
  | 'emptyFile'
  | 'unknownFormat'
  /** A SQLite file, which Loop writes as its "full backup". */
  | 'databaseFile'
  /** A truncated or corrupt archive, JSON document or CSV file. */
  | 'corruptFile'
  /** Text that is not UTF-8. */
  | 'invalidEncoding'
  | 'newerVersion'
  | 'missingColumn'
  | 'emptyCell'
  | 'invalidValue';

interface CsvLocation {
  path: string;
  /** The cell for `invalidValue`, and otherwise the name of the column. */
  value: string;
}

/** A reason to refuse a whole file. `message` holds none of the file's content. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';

  constructor(
    readonly code: ImportFileErrorCode,
    readonly location?: CsvLocation,
  ) {
    super(`The import file was refused with code ${code}`);
  }
}
