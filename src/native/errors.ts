import {createErrorWrapper} from '@/services/ports/createErrorWrapper';
import {
  PORT_ERROR_CODES,
  PortError,
  type PortErrorCode,
} from '@/services/ports/PortError';

const UNSUPPORTED_MEDIA_CAUSE =
  "It is damaged, or this device can't decode it.";

/** The messages of kinoply-media. Nitro adds a prefix, and on Android a stack trace. */
const MEDIA_MODULE_MESSAGE = new RegExp(
  `\\[(${PORT_ERROR_CODES.join('|')})\\] (.*)`,
);

/** Matched against `code: message`. On iOS, react-native-fs reports an NSError as `domain:code`. */
const LIBRARY_ERROR_PATTERNS: [RegExp, PortErrorCode][] = [
  [/^ERR_CANCELLED:/, 'cancelled'],
  [/^E_PHOTO_LIBRARY_AUTH_/, 'permissionDenied'],
  [/^(ENOENT|ERR_FILE_NOT_FOUND|NSCocoaErrorDomain:(4|260)):/, 'notFound'],
  [
    /^NSCocoaErrorDomain:640:|No space left|PHPhotosErrorDomain\D+3305/,
    'noSpace',
  ],
];

function toPortError(error: unknown): PortError {
  const {
    code = '',
    message = String(error),
  }: {code?: string; message?: string} = Object(error);
  const match = MEDIA_MODULE_MESSAGE.exec(message);
  if (match) {
    const portCode = match[1] as PortErrorCode;
    return new PortError(
      portCode,
      portCode === 'unsupportedMedia' ? UNSUPPORTED_MEDIA_CAUSE : match[2],
    );
  }
  const libraryError = LIBRARY_ERROR_PATTERNS.find(([pattern]) =>
    pattern.test(`${code}: ${message}`),
  );
  return new PortError(libraryError?.[1] ?? 'failed', message.split('\n')[0]);
}

export const withPortErrors = createErrorWrapper(toPortError);
