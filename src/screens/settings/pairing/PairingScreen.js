import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {Text} from '../../../common/display/Text.js';
import {Form} from '../../../common/layout/Form.js';
import {joinWithCode, showCode} from '../../../store/peers/pairingSession.js';
import {DetailPage} from '../../navigation/DetailPage.js';
import {PairingProgress} from './PairingProgress.js';
import {ScanCode} from './ScanCode.js';
import {TypeCode} from './TypeCode.js';

/** Pairs for as long as it is mounted: as the guest of `target`, or without one as the host. */
function Pairing({target}) {
  const dispatch = useDispatch();
  const [state, setState] = useState({});
  const [attempt, setAttempt] = useState(0);
  useEffect(
    () => dispatch(target ? joinWithCode(target, setState) : showCode(setState)),
    [dispatch, target, attempt],
  );
  return (
    <PairingProgress
      state={state}
      retryLabel={target ? 'Retry' : 'Show a new code'}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

export function PairingScreen() {
  const [{step, target}, setWay] = useState({});
  // The camera and the socket are open only while this screen is showing.
  const isFocused = useIsFocused();
  const join = given => setWay({step: 'pair', target: given});
  const choice = (label, icon, next, kind) => (
    <Button kind={kind} icon={icon} label={label} onPress={() => setWay({step: next})} />
  );

  return (
    <DetailPage title="Wi-Fi pairing">
      <Form>
        {isFocused && step === 'pair' ? <Pairing target={target} /> : null}
        {isFocused && step === 'scan' ? <ScanCode onJoin={join} /> : null}
        {step === 'type' ? <TypeCode onJoin={join} /> : null}
        {step ? (
          <Button kind="plain" label="Start again" onPress={() => setWay({})} />
        ) : (
          <>
            <Text>
              Open this screen on both devices, on the same Wi-Fi. One shows a code, and the other
              scans or types it. No account or internet is needed.
            </Text>
            {choice('Show a code', 'qrcode', 'pair')}
            {choice('Scan a code', 'qrcode-scan', 'scan', 'secondary')}
            {choice('Type a code', 'dialpad', 'type', 'secondary')}
          </>
        )}
      </Form>
    </DetailPage>
  );
}
