import {AppError, getErrorCode, type ErrorCode} from '../domain/errors';
import type {Message} from '../i18n/defineMessages';
import {errorMessages, projectionLimitMessages} from '../i18n/messages';
import {ProjectionError} from '../services/stitching/pipeline';
import {getIntl} from '../store/intl';
import type {App} from '../store/launchApp';
import {messages} from './messages';

/** The only error that an action rejects with. `message` is in the user's words and language. */
export class AutomationError extends AppError {
  constructor(
    code: ErrorCode,
    message: string,
    readonly detail: string = message,
  ) {
    super(code, message);
  }
}

export const translateMessage = (
  {store}: App,
  message: Message,
  values?: Record<string, string | number>,
): string => store.dispatch(getIntl()).formatMessage(message, values);

export const createRequestError = (
  app: App,
  key: keyof typeof messages,
  values: Record<string, string | number>,
): AutomationError =>
  new AutomationError(
    'invalidRequest',
    translateMessage(app, messages[key], values),
  );

const selectMessage = (error: unknown): Message => {
  if (error instanceof ProjectionError) {
    return projectionLimitMessages[error.limit];
  }
  const code = getErrorCode(error);
  return code === 'formatLimitExceeded'
    ? messages.formatLimit
    : errorMessages[code];
};

export const convertToAutomationError = (
  app: App,
  error: unknown,
): AutomationError =>
  error instanceof AutomationError
    ? error
    : new AutomationError(
        getErrorCode(error),
        translateMessage(app, selectMessage(error)),
        String(error),
      );
