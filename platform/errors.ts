import {AppError, type ErrorCode} from '../domain/errors';
import {getFreeBytes} from './freeSpace';

/** Above the largest frame, so that a write which failed and was removed still counts as out of space. */
const FULL_DISK_FREE_BYTES = 128 * 2 ** 20;

export const convertToAppError = (error: unknown, code: ErrorCode): AppError =>
  error instanceof AppError
    ? error
    : new AppError(
        code,
        error instanceof Error ? error.message : String(error),
      );

/**
 * Rejects with `notEnoughStorage` if `write` fails on a full disk, and otherwise
 * with `failureCode`. The libraries report the cause only as localised text.
 */
export const runWrite = async <Result>(
  write: () => Promise<Result>,
  failureCode: ErrorCode = 'writeFailed',
): Promise<Result> => {
  try {
    return await write();
  } catch (error) {
    const isDiskFull = (await getFreeBytes()) < FULL_DISK_FREE_BYTES;
    throw convertToAppError(
      error,
      isDiskFull ? 'notEnoughStorage' : failureCode,
    );
  }
};
