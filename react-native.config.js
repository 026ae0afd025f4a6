// iOS scans with AVFoundation. ML Kit's pod would not build for Apple-silicon simulators.
module.exports = {
  dependencies: {'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}}},
};
