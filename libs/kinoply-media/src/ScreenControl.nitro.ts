import type {HybridObject} from 'react-native-nitro-modules';

export interface ScreenControl extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  setKeepAwake(isEnabled: boolean): void;
}
