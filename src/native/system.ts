import type {ScreenControl} from 'kinoply-media';
import {AppState, Linking} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import type {AppStatePort, DevicePort} from '@/services/ports/system';
import {withPortErrors} from './errors';

export const appState: AppStatePort = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    let wasActive = appState.isActive();
    // iOS passes through `inactive` on its way to `background`, which is one change here.
    const subscription = AppState.addEventListener('change', state => {
      if (wasActive !== (state === 'active')) {
        wasActive = !wasActive;
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};

export function createDevice(screen: ScreenControl): DevicePort {
  return withPortErrors<DevicePort>({
    playHapticTick: () => HapticFeedback.trigger('selection'),
    setKeepAwake: isEnabled => screen.setKeepAwake(isEnabled),
    openAppSettings: () => Linking.openSettings(),
  });
}
