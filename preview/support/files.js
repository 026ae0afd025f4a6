import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The pretend device's files: base64 by path. */
export const files = createAsyncStorage('files');

export const toDataUrl = blob =>
  new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });

export const saveBlob = async (path, blob) =>
  files.setItem(path, (await toDataUrl(blob)).split(',')[1] ?? '');

export async function readBlob(path) {
  const base64 = await files.getItem(path.replace('file://', ''));
  if (base64 === null) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return (await fetch(`data:;base64,${base64}`)).blob();
}

/** The browser's own file chooser: the file, or undefined if it was dismissed. */
export const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  });
