export type * from './FileAccess.nitro';
export type * from './MediaAudio.nitro';
export type * from './MediaDecoder.nitro';
export type * from './MediaEncoder.nitro';
export type * from './ScreenControl.nitro';
