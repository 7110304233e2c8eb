import {FILM_FONTS, SCRIPT_FONTS} from '@/data/fonts';
import {assertEqual, assertTrue} from '../assertions';
import type {ContractSuite} from '../types';

const KEY = 'contract-suite';

export const systemSuite: ContractSuite = {
  async 'a value is stored until it is removed'({keyValue}) {
    keyValue.setString(KEY, 'é👍🏽');
    assertEqual(keyValue.getString(KEY), 'é👍🏽');
    keyValue.removeKey(KEY);
    assertEqual(keyValue.getString(KEY), undefined);
  },

  async 'every bundled font loads as a typeface'({fonts, gpu}) {
    for (const {postScriptName} of [...FILM_FONTS, ...SCRIPT_FONTS]) {
      const typeface = gpu.skia.Typeface.MakeFreeTypeFaceFromData(
        await fonts.loadBundledFont(postScriptName),
      );
      assertTrue(typeface !== null, `${postScriptName} is not a typeface`);
      typeface?.dispose();
    }
  },

  async 'an app in the foreground is active'({appState}) {
    assertEqual(appState.isActive(), true);
  },
};
