import {UserError} from '@/utils/UserError';
import {hasErrorCode} from './ports/PortError';

export const NOT_ENOUGH_STORAGE = 'Not enough storage.';
export const UNUSABLE_FILE = "This file can't be used.";

/** Words any failure for the user. `fallbackMessage` says which action failed. */
export function toUserError(
  error: unknown,
  fallbackMessage = 'Something went wrong.',
): UserError {
  if (error instanceof UserError) {
    return error;
  }
  if (hasErrorCode(error, 'noSpace')) {
    return new UserError(
      NOT_ENOUGH_STORAGE,
      `${fallbackMessage} Free up some space and try again.`,
    );
  }
  return new UserError(
    fallbackMessage,
    error instanceof Error ? error.message : String(error),
  );
}
