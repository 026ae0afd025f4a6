import {toColumns, writeCsv} from '../../utils/csv/write.js';
import {sortMaterials} from '../../utils/materials/listOrder.js';
import {selectCatalogue} from '../hooks/catalogue.js';
import {selectPlaceOf} from '../locations/selectors.js';
import {selectLive} from '../records/selectors.js';

export function asColumns(state, materials) {
  const bench = {catalogue: selectCatalogue(state), placeOf: selectPlaceOf(state)};
  return materials.map(material => toColumns(material, bench));
}

export const exportCsv = () => (dispatch, getState, api) =>
  api.csvFiles.share(
    writeCsv(asColumns(getState(), sortMaterials(selectLive.material(getState())))),
  );
