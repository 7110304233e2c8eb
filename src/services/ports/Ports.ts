import type {FontsPort, GpuPort} from './graphics';
import type {AudioPort, DecoderPort, EncoderPort} from './media';
import type {ArchivePort, FilesPort, KeyValuePort} from './storage';
import type {
  AppStatePort,
  DevicePort,
  PickersPort,
  SharingPort,
} from './system';

/** Everything that differs by platform. Each method fails with a `PortError`. */
export interface Ports {
  files: FilesPort;
  archive: ArchivePort;
  keyValue: KeyValuePort;
  decoder: DecoderPort;
  encoder: EncoderPort;
  audio: AudioPort;
  gpu: GpuPort;
  fonts: FontsPort;
  pickers: PickersPort;
  sharing: SharingPort;
  appState: AppStatePort;
  device: DevicePort;
}
