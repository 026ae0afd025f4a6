/**
 * The pretend device, which the stand-ins read whenever they are called. It is set from the
 * address (`?bench=sample&fontScale=2&camera=denied`), and a browser test can set or change it as
 * `window.previewDevice`. Each `bench` name has its own storage.
 */
export const device = (globalThis.previewDevice = {
  bench: 'fresh',
  fontScale: 1,
  ...Object.fromEntries(new URLSearchParams(location.search)),
  ...globalThis.previewDevice,
});

/** A name for browser storage that keeps one bench apart from another. */
export const storageName = name => `${device.bench}:${name}`;
