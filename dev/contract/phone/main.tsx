import {downloadFile} from '@dr.pogodin/react-native-fs';
import type {ReactElement} from 'react';
import {AppRegistry, Image} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createPhonePorts} from '@/native/createPhonePorts';
import {name as appName} from '../../../app.json';
import {assertEqual} from '../assertions';
import {FIXTURE_PATHS} from '../fixturePaths';
import type {ContractPlatform} from '../types';
import {ContractScreen} from './ContractScreen';

/** Metro serves the repository's media under /assets/. Any one asset's URI gives its address. */
const [METRO_URL] = Image.resolveAssetSource(
  require('../fixtures/p3.png'),
).uri.split('/assets/');

const platform: ContractPlatform = {
  ports: createPhonePorts(),
  async writeFixture(name, toFile) {
    const fromUrl = `${METRO_URL}/assets/${FIXTURE_PATHS[name]}`;
    assertEqual(
      (await downloadFile({fromUrl, toFile}).promise).statusCode,
      200,
    );
  },
};

function ContractApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <ContractScreen platform={platform} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => ContractApp);
