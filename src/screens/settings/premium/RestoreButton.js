import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {useToast} from '../../../common/display/Toast.js';
import {renewEntitlement} from '../../../store/premium/purchases.js';

export function RestoreButton({onRestored}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [busy, setBusy] = useState(false);
  const restore = async () => {
    setBusy(true);
    const {premium, failed, message} = await dispatch(renewEntitlement());
    setBusy(false);
    showToast({
      error: failed,
      message: message ?? (premium ? 'Premium restored' : 'No purchase was found to restore'),
    });
    if (premium) onRestored?.();
  };
  return <Button kind="secondary" label="Restore purchases" busy={busy} onPress={restore} />;
}
