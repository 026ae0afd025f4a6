import {buildSettings} from './buildSettings.js';
import {createApi} from './src/api/createApi.js';
import {requestCamera} from './src/api/device/cameraPermission.js';
import {Scanner} from './src/api/device/Scanner';
import {ScannerContext} from './src/common/ScannerContext.js';
import {Root} from './src/screens/Root.js';

const api = createApi(buildSettings);
const camera = {Scanner, requestCamera};

export function App() {
  return (
    <ScannerContext value={camera}>
      <Root api={api} />
    </ScannerContext>
  );
}
