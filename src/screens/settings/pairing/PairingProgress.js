import {Button} from '../../../common/controls/Button.js';
import {Notice} from '../../../common/display/Notice.js';
import {Text} from '../../../common/display/Text.js';
import {Invitation} from './Invitation.js';

export function PairingProgress({
  state: {phase, invitation, progress, email, answer, error, canResume},
  retryLabel,
  onRetry,
}) {
  switch (phase) {
    case 'waiting':
      return <Invitation invitation={invitation} />;
    case 'asking':
      return (
        <Notice
          status="substitute"
          icon="account-question-outline"
          title={`The other bench belongs to ${email}`}>
          <Text>Syncing puts both benches on both devices, and so in both accounts.</Text>
          <Button kind="secondary" label="Do not sync" onPress={() => answer(false)} />
          <Button kind="danger" label="Merge the benches" onPress={() => answer(true)} />
        </Notice>
      );
    case 'done':
      return <Notice status="have" variant="title" title="Both devices are in step" />;
    case 'failed':
      return (
        <Notice status="missing" title={error.message}>
          {canResume ? (
            <Text>Press Retry on the other device to go on from where it stopped.</Text>
          ) : null}
          {error.kind === 'wrongCode' ? null : (
            <Button kind="secondary" label={retryLabel} onPress={onRetry} />
          )}
        </Notice>
      );
    default:
      return (
        <Notice icon="sync" title={phase === 'syncing' ? 'Syncing' : 'Connecting'}>
          {progress ? (
            <Text>
              {progress.done} of {progress.total} {progress.step}
            </Text>
          ) : null}
        </Notice>
      );
  }
}
