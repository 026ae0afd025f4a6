import {createImportPlan} from '../../utils/csv/importPlan.js';
import {CsvRefusal, readTable, refuseIfTooBig} from '../../utils/csv/readTable.js';
import {selectCatalogue} from '../hooks/catalogue.js';
import {selectPlaceOf, selectPlaces} from '../locations/selectors.js';
import {hasPremium} from '../premium/allowance.js';
import {selectLive} from '../records/selectors.js';
import {writeRecords} from '../records/writeRecords.js';

const ROWS_PER_STEP = 1000;

/** Resolves to the chosen file's `{name, headers, rows}`, or null if the user cancelled. */
export const pickCsv = () => async (dispatch, getState, api) => {
  const file = await api.csvFiles.pick(refuseIfTooBig);
  return file && {name: file.name, ...readTable(file.bytes)};
};

export const planImport = (headers, mapping) => (dispatch, getState, api) =>
  createImportPlan({
    headers,
    mapping,
    catalogue: selectCatalogue(getState()),
    places: selectPlaces(getState()),
    placeOf: selectPlaceOf(getState()),
    materials: selectLive.material(getState()),
    newId: api.newId,
  });

/** All or nothing. `onProgress(share)` is awaited between steps, which lets a screen draw. */
export const importTable =
  ({headers, rows}, mapping, onProgress) =>
  async dispatch => {
    if (!dispatch(hasPremium())) throw new CsvRefusal('Importing needs Premium.');
    if ((mapping.name ?? null) === null) {
      throw new CsvRefusal('No column holds the name. Choose one, or give it the header "name".');
    }
    const plan = dispatch(planImport(headers, mapping));
    for (let at = 0; at < rows.length; at++) {
      if (onProgress && at % ROWS_PER_STEP === 0) await onProgress(at / rows.length);
      plan.addRow(rows[at]);
    }
    const result = dispatch(writeRecords(plan.edits));
    if (!result.ok)
      throw new CsvRefusal(
        `Nothing was imported. ${Object.values(result.errors ?? {}).join('. ')}`,
      );
    const materials = result.records.filter((_, at) => plan.edits[at].type === 'material');
    return {materials, lines: plan.lines, skipped: plan.skipped, warnings: plan.warnings};
  };
