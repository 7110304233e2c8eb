import {expect, test} from '@jest/globals';
import {withPortErrors} from '@/native/errors';

function rejectThroughPort(error) {
  return withPortErrors({run: () => Promise.reject(error)}).run();
}

test.each([
  [{message: '[interrupted] Operation Interrupted'}, 'interrupted'],
  [{code: 'NSCocoaErrorDomain:260', message: 'No such file.'}, 'notFound'],
  [{code: 'NSCocoaErrorDomain:640', message: 'Volume is full.'}, 'noSpace'],
  [{code: 'NSCocoaErrorDomain:4097', message: 'Other.'}, 'failed'],
  [
    {code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)'},
    'noSpace',
  ],
  [
    {code: 'E_PHOTO_LIBRARY_AUTH_DENIED', message: 'Denied'},
    'permissionDenied',
  ],
  [{code: 'ERR_CANCELLED', message: 'Operation cancelled'}, 'cancelled'],
  [undefined, 'failed'],
])('%j has the code %s', async (error, code) => {
  await expect(rejectThroughPort(error)).rejects.toMatchObject({
    name: 'PortError',
    code,
  });
});

test('a Kotlin exception loses its class name and stack trace', async () => {
  const error = new Error(
    'com.margelo.nitro.kinoplymedia.MediaException: [notFound] /a/b\n\tat Thread.run',
  );
  await expect(rejectThroughPort(error)).rejects.toMatchObject({
    code: 'notFound',
    message: '/a/b',
  });
});

test('unsupported media is worded for the user', async () => {
  await expect(
    rejectThroughPort(
      new Error('[unsupportedMedia] no decodable track in /a/b'),
    ),
  ).rejects.toThrow("It is damaged, or this device can't decode it.");
});

test('a synchronous failure is converted too', () => {
  const port = withPortErrors({
    run() {
      throw new Error('PcmPlayer.enqueueSamples(...): [interrupted] In a call');
    },
  });
  expect(port.run).toThrow(expect.objectContaining({code: 'interrupted'}));
});
