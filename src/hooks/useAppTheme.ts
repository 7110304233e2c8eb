import {useTheme} from 'react-native-paper';
import type {Theme} from '@/theme/theme';

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}
