import {convertToI420} from './convertToI420';

export interface ConvertRequest {
  rgba: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

export interface ConvertResponse {
  frame: VideoFrame;
  /** The request's buffer, for reuse. */
  rgba: Uint8Array<ArrayBuffer>;
}

const BT709_LIMITED: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

let planes: Uint8Array | undefined;

// All requests to one worker have the same size.
self.onmessage = ({
  data: {rgba, width, height},
}: MessageEvent<ConvertRequest>) => {
  planes ??= new Uint8Array(width * height * 1.5);
  convertToI420(rgba, width, height, planes);
  const frame = new VideoFrame(planes, {
    format: 'I420',
    codedWidth: width,
    codedHeight: height,
    colorSpace: BT709_LIMITED,
    timestamp: 0,
  });
  self.postMessage({frame, rgba} satisfies ConvertResponse, {
    transfer: [frame, rgba.buffer],
  });
};
