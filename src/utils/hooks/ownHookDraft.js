import {makerKey} from './codes.js';

/** The maker, model and size of a hook that a search did not find. */
export function ownHookDraft({hooks}, query) {
  const [, size] = /(?:\s#|\s(?:size|sz)\.? ?#?)(\d{1,2}(?:\/0)?)\s*$/i.exec(query) ?? [];
  const words = (size ? query.replace(/\s(#|size|sz)[^a-z]*$/i, '') : query).trim().split(/\s+/);
  for (const length of [3, 2, 1]) {
    const named = words.slice(0, length).join(' ');
    const key = words.length > length && makerKey(named);
    const endsName = length === 1 || key !== makerKey(words.slice(0, length - 1).join(' '));
    const known = key && endsName && hooks.find(hook => makerKey(hook.manufacturer) === key);
    if (known)
      return {manufacturer: known.manufacturer, model: words.slice(length).join(' '), size};
  }
  const startsWithName = words.length > 1 && !/\d/.test(words[0]);
  return {manufacturer: startsWithName ? words.shift() : '', model: words.join(' '), size};
}
