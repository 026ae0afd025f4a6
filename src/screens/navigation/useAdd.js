import {useDispatch} from 'react-redux';
import {canAdd} from '../../store/premium/allowance.js';

const EDITORS = {material: 'MaterialEditor', pattern: 'PatternEditor'};

/**
 * `add(draft?)` opens the editor for a new material or pattern, or the Paywall at the free limit.
 * `go(name, params)` is how the calling screen navigates.
 */
export function useAdd(type, go) {
  const dispatch = useDispatch();
  return draft =>
    dispatch(canAdd(type)) ? go(EDITORS[type], {draft}) : go('Paywall', {reason: type});
}
