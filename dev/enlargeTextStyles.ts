import type {TextStyle} from 'react-native';
import {MAX_FONT_SCALE, TEXT_STYLES} from '@/theme/typography';

/** Stands for the system's largest font scale, which a browser ignores. Call it before importing the app. */
export function enlargeTextStyles(): void {
  for (const style of Object.values<TextStyle>(TEXT_STYLES)) {
    style.fontSize &&= style.fontSize * MAX_FONT_SCALE;
    style.lineHeight &&= style.lineHeight * MAX_FONT_SCALE;
  }
}
