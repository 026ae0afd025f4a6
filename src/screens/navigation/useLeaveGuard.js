import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {DiscardSheet} from '../../common/layout/DiscardSheet.js';

/**
 * Asks before an editor with unsaved changes is left. Render `question` in the editor. After a
 * save or a delete, `leave()` goes back without asking, and `leave(go)` navigates with `go`.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const done = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (done.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  const leave = (go = () => navigation.goBack()) => {
    done.current = true;
    go();
  };

  const discard = () => {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  };

  const question = heldAction && (
    <DiscardSheet onKeep={() => setHeldAction(null)} onDiscard={discard} />
  );
  return {question, leave};
}
