export const buildSettings = {
  // The sync server offered on the Sign in screen, such as 'https://sync.example.org'.
  serverUrl: '',
  allowPlainHttp: __DEV__,
  // Crash reports are off until this is set.
  sentryDsn: '',
  // Wi-Fi sync listens on every interface, and only while the pairing screen is open.
  peerListenHost: '0.0.0.0',
};
