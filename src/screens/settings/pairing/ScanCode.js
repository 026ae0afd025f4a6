import {useState} from 'react';
import {CodeReader} from '../../../common/controls/CodeReader.js';
import {Text} from '../../../common/display/Text.js';
import {readQrText} from '../../../utils/peer/invitation.js';

export function ScanCode({onJoin}) {
  const [wrong, setWrong] = useState(false);
  const scanned = text => {
    const target = readQrText(text);
    if (target) onJoin(target);
    else setWrong(true);
  };
  return (
    <>
      <CodeReader kind="qr" onScan={scanned} />
      <Text tone={wrong ? 'missing' : 'ink'}>
        {wrong ? 'That is not a pairing code.' : 'Point the camera at the other device’s code.'}
      </Text>
    </>
  );
}
