import {AppError} from '../../domain/errors';

export const throwWriteError = ({
  code,
  message,
}: NodeJS.ErrnoException): never => {
  throw new AppError(
    code === 'ENOSPC' ? 'notEnoughStorage' : 'writeFailed',
    message,
  );
};
