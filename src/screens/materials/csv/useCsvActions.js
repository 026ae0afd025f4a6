import {useDispatch} from 'react-redux';
import {useToast} from '../../../common/display/Toast.js';
import {exportCsv} from '../../../store/csv/exportCsv.js';
import {hasPremium} from '../../../store/premium/allowance.js';
import {useOpen} from '../../navigation/listContext.js';

export function useCsvActions() {
  const dispatch = useDispatch();
  const open = useOpen();
  const showToast = useToast();
  const ifPremium = action => () =>
    dispatch(hasPremium()) ? action() : open('Paywall', {reason: 'csv'});
  return {
    importCsv: ifPremium(() => open('CsvImport')),
    exportCsv: ifPremium(() =>
      dispatch(exportCsv()).catch(error =>
        showToast({error: true, message: `The export failed: ${error.message}`}),
      ),
    ),
  };
}
