import {aMaterial} from '../../../test/builders.js';
import {checkBarcode, looksLikeBarcode, readBarcode} from './barcodes.js';

test.each([
  ['EAN-13', '4006381333931', '4006381333931'],
  ['UPC-A as Android reads it', '036000291452', '0036000291452'],
  ['UPC-A as iOS reads it', '0036000291452', '0036000291452'],
  ['UPC-A as it is printed', '0 36000 29145 2', '0036000291452'],
  ['EAN-8', '73513537', '73513537'],
  ['UPC-E', '04252614', '04252614'],
  ['a mistyped digit', '4006381333932', null],
  ['too few digits', '94840', null],
  ['a web address', 'https://example.org', null],
])('%s', (_, text, code) => {
  expect(readBarcode(text)).toBe(code);
});

test('a hook’s number and size are not taken for a barcode', () => {
  expect(['94840 18', '34007 2/0', '94840 12-14'].some(looksLikeBarcode)).toBe(false);
  expect(looksLikeBarcode('0 36000 29145 2')).toBe(true);
});

test('a code answers for the material in every place that it is kept', () => {
  const code = '4006381333931';
  const scanned = aMaterial({quantity: 0, barcodes: ['73513537', code]});
  const twin = aMaterial({quantity: 2, locationId: 'kit'});
  const other = aMaterial({colour: 'Olive'});

  expect(checkBarcode([scanned, twin, other], code)).toMatchObject({
    verdict: 'have',
    items: [{materials: [scanned, twin]}],
  });
  expect(checkBarcode([scanned, other], code).verdict).toBe('out');
  expect(checkBarcode([twin, other], code).verdict).toBe('new');
});
