import {roundQuantity} from '../../utils/materials/quantity.js';
import {selectTable} from '../records/selectors.js';
import {writeRecord} from '../records/writeRecords.js';

const editStored = (id, fieldsFor) => (dispatch, getState) =>
  dispatch(writeRecord('material', {id, ...fieldsFor(selectTable.material(getState())[id])}));

/** Adds `amount`, or takes it away, from whatever the quantity is by now. */
export const adjustQuantity = (id, amount) =>
  editStored(id, ({quantity}) => ({quantity: Math.max(0, roundQuantity(quantity + amount))}));

export const attachBarcode = (id, code) =>
  editStored(id, ({barcodes = []}) => ({barcodes: [...new Set([...barcodes, code])]}));

/** The tombstone keeps its fields, which recipe lines that were linked to it go on reading. */
export const deleteMaterial = id => writeRecord('material', {id, deleted: true});
