import {createErrorWrapper} from '@/services/ports/createErrorWrapper';
import {PortError, type PortErrorCode} from '@/services/ports/PortError';

const CODES_BY_ERROR_NAME = new Map<string, PortErrorCode>([
  ['NotFoundError', 'notFound'],
  ['QuotaExceededError', 'noSpace'],
  ['AbortError', 'cancelled'],
]);

function toPortError(error: unknown): PortError {
  const {name, message} = error as Error;
  return new PortError(CODES_BY_ERROR_NAME.get(name) ?? 'failed', message);
}

export const withPortErrors = createErrorWrapper(toPortError);
