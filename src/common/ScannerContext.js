import {createContext} from 'react';

/**
 * The camera, which App.js provides: `{Scanner, requestCamera}`.
 *
 * `<Scanner kind="barcode" | "qr" onScan={text => …} onUnavailable={() => …} style />` reads codes
 * while it is mounted. `requestCamera()` resolves to whether the camera may be used.
 */
export const ScannerContext = createContext(null);
