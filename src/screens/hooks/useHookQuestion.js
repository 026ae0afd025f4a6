import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectCatalogue} from '../../store/hooks/catalogue.js';
import {selectOwnedHooks} from '../../store/hooks/selectors.js';

/** What the rules need to answer for one hook in one size. `hook` is undefined for an unknown id. */
export function useHookQuestion(hookId, size) {
  const catalogue = useSelector(selectCatalogue);
  const owned = useSelector(selectOwnedHooks);
  return useMemo(
    () => ({catalogue, owned, hook: catalogue.byId.get(hookId), size}),
    [catalogue, owned, hookId, size],
  );
}
