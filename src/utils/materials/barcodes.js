import {twinGroups} from './twins.js';

export const NOT_A_BARCODE = 'That is not an EAN or UPC barcode. Check its 8, 12 or 13 digits.';

function checksOut(digits) {
  let sum = 0;
  for (let at = 0; at < digits.length; at++) {
    sum += digits[digits.length - 1 - at] * (at % 2 ? 3 : 1);
  }
  return sum % 10 === 0;
}

/** The UPC-A that an eight-digit UPC-E abbreviates; its check digit is that code's. */
function expandUpcE(digits) {
  const [system, a, b, c, d, e, form, check] = digits;
  const body =
    form < '3'
      ? `${a}${b}${form}0000${c}${d}${e}`
      : form === '3'
        ? `${a}${b}${c}00000${d}${e}`
        : form === '4'
          ? `${a}${b}${c}${d}00000${e}`
          : `${a}${b}${c}${d}${e}0000${form}`;
  return system + body + check;
}

const digitsOf = text => text.replace(/[\s-]/g, '');

/**
 * A scanned or typed EAN or UPC in its stored form, or null if it is not one. iOS reads a UPC-A
 * as 13 digits and Android as 12, so both are stored as 13.
 */
export function readBarcode(text) {
  const digits = digitsOf(text);
  if (/^\d{12,13}$/.test(digits)) return checksOut(digits) ? digits.padStart(13, '0') : null;
  if (!/^\d{8}$/.test(digits)) return null;
  return checksOut(digits) || (digits[0] <= '1' && checksOut(expandUpcE(digits))) ? digits : null;
}

/** Too many digits for a hook's number and size: a barcode, whether or not it is typed rightly. */
export const looksLikeBarcode = text =>
  /^\d{8}$/.test(text.trim()) || /^\d{11,}$/.test(digitsOf(text));

/** The stash check for a packet's code. `new` says nothing about whether the thing is owned. */
export function checkBarcode(materials, code) {
  const items = twinGroups(
    materials.filter(material => material.barcodes?.includes(code)),
    materials,
  ).sort((a, b) => b.inStock - a.inStock);
  const verdict = !items.length ? 'new' : items[0].inStock ? 'have' : 'out';
  return {verdict, items, count: items.length};
}
