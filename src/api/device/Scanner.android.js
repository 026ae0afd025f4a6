// This package makes its native object on import and is not linked on iOS.
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {BackCamera} from './BackCamera.js';

// Constant, or the output is rebuilt at every render.
const FORMATS = {barcode: ['ean-13', 'ean-8', 'upc-a', 'upc-e'], qr: ['qr-code']};

// One frame could not be read, and the next is on its way.
const skipFrame = () => {};

export function Scanner({kind, onScan, onUnavailable, style}) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS[kind],
    onBarcodeScanned: codes => codes.forEach(({rawValue}) => rawValue && onScan(rawValue)),
    onError: skipFrame,
  });
  return <BackCamera output={output} onUnavailable={onUnavailable} style={style} />;
}
