import {AppError} from '../domain/errors';

/** Holds work in progress only; the app empties it at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * Paths are relative to the app's data directory, which moves on iOS, unless
 * they are absolute. A write to a full disk rejects with `notEnoughStorage`.
 */
export interface Files {
  /** Returns a URI for `Image` and Skia. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  /** Replaces the file atomically. Its directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Also creates missing parents; an existing directory is no error. */
  makeDirectory(path: string): Promise<void>;
  /** Returns entry names; none if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Moves a file or directory into an existing directory. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies a file to a new path in an existing directory. A failure may leave a part of it there. */
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory with its content; a missing path is no error. */
  remove(path: string): Promise<void>;
  /** Returns the size of a file, or of all files below a directory; 0 if missing. */
  getSizeBytes(path: string): Promise<number>;
  /** For the volume of an existing directory; by default that of the data directory. */
  getFreeBytes(directory?: string): Promise<number>;
}

/** Throws `notEnoughStorage` unless the volume of `directory` has `requiredBytes` free. */
export const checkFreeSpace = async (
  files: Files,
  requiredBytes: number,
  directory?: string,
): Promise<void> => {
  const freeBytes = await files.getFreeBytes(directory);
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'notEnoughStorage',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes} in ${
        directory ?? 'the data directory'
      }`,
    );
  }
};
