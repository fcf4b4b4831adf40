/** The engine reports the same names; see `engine/core/error.hpp`. */
export type ErrorCode =
  | 'cancelled'
  | 'noOverlap'
  | 'notEnoughStorage'
  | 'fileNotFound'
  | 'emptyFile'
  | 'damagedFile'
  | 'unsupportedFormat'
  | 'imageTooLarge'
  | 'tooManyFrames'
  | 'projectionUnavailable'
  | 'formatLimitExceeded'
  | 'writeFailed'
  | 'invalidRequest'
  | 'permissionDenied'
  | 'cameraFailed'
  | 'internal';

export interface ErrorDescription {
  code: ErrorCode;
  /** Technical English for logs; the user's message is chosen by `code`. */
  message: string;
}

export class AppError extends Error implements ErrorDescription {
  constructor(readonly code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
  }
}

export const getErrorCode = (error: unknown): ErrorCode =>
  error instanceof AppError ? error.code : 'internal';

const FILE_ERROR_CODES: ErrorCode[] = [
  'fileNotFound',
  'emptyFile',
  'damagedFile',
  'unsupportedFormat',
  'imageTooLarge',
];

/** True if the cause lies in one input file. */
export const isFileErrorCode = (code: ErrorCode): boolean =>
  FILE_ERROR_CODES.includes(code);
