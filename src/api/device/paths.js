/** react-native-fs strips `file://` but does not undo a URL's percent-encoding. */
export const pathOf = url => decodeURIComponent(url.replace(/^file:\/\//, ''));
