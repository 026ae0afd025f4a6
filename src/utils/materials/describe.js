import {formatSize} from '../hooks/sizes.js';
import {foldCase} from './twins.js';

export const sizeLabel = ({size, category}) =>
  size && category === 'hook' ? formatSize(size) : size;

/** What tells a material from others of its name: "UNI · Olive Dun · 8/0". */
export function materialDetail(material) {
  const {name, brand, colour} = material;
  const brandIsInName = brand && foldCase(name).startsWith(foldCase(brand));
  return [!brandIsInName && brand, colour, sizeLabel(material)].filter(Boolean).join(' · ');
}

/** A material in a sentence: "UNI-Thread Olive Dun 8/0". A hook's finish is not worth the words. */
export function materialLabel(material) {
  const {name, colour, category} = material;
  return [name, category !== 'hook' && colour, sizeLabel(material)].filter(Boolean).join(' ');
}
