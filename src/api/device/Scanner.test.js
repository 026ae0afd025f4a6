import {render, waitFor} from '@testing-library/react-native';
import {Scanner} from './Scanner.android.js';

const mockCamera = {device: undefined, props: null};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {createDeviceFactory: async () => ({getDefaultCamera: () => mockCamera.device})},
  Camera: props => void (mockCamera.props = props),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

test('on Android, a device with no back camera says so instead of throwing', async () => {
  const onUnavailable = jest.fn();
  render(<Scanner kind="qr" onUnavailable={onUnavailable} />);
  await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
});

test('on Android, readable EAN and UPC codes are passed on', async () => {
  mockCamera.device = {id: 'back'};
  const onScan = jest.fn();
  render(<Scanner kind="barcode" onScan={onScan} onUnavailable={jest.fn()} />);
  await waitFor(() => expect(mockCamera.props).not.toBeNull());

  const [output] = mockCamera.props.outputs;
  output.onBarcodeScanned([{rawValue: undefined}, {rawValue: '036000291452'}]);
  expect(output.barcodeFormats).toContain('upc-a');
  expect(onScan.mock.calls).toEqual([['036000291452']]);
});
