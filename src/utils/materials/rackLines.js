import {sizeLabel} from './describe.js';

const distinct = (variants, trait) => new Set(variants.map(variant => variant[trait])).size;

/**
 * One product's variants in as few lines as they allow: thread in two sizes and ten colours is
 * two lines of colours, a hook in one finish one line of sizes.
 */
export function rackLines({category, variants: given}) {
  const variants = given.map(({colour, size, inStock}) => ({
    colour: colour ?? '',
    size: sizeLabel({size, category}) ?? '',
    inStock,
  }));
  const bySize = distinct(variants, 'size') <= distinct(variants, 'colour');
  const [outer, inner] = bySize ? ['size', 'colour'] : ['colour', 'size'];

  const lines = new Map();
  const runOut = [];
  for (const variant of variants) {
    if (!variant.inStock) runOut.push(`${variant.colour} ${variant.size}`.trim() || 'all');
    else if (!variant[inner])
      lines.set('', [...(lines.get('') ?? []), variant[outer] || 'In stock']);
    else lines.set(variant[outer], [...(lines.get(variant[outer]) ?? []), variant[inner]]);
  }
  return {held: [...lines].map(([label, values]) => ({label, values})), runOut};
}
