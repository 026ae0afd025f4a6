import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {StatusBadge} from '../../../common/display/StatusBadge.js';
import {Text} from '../../../common/display/Text.js';
import {selectPendingCount} from '../../../store/records/selectors.js';
import {syncNow} from '../../../store/sync/cloudSync.js';
import {counted} from '../../../utils/text/phrases.js';
import {SettingLink} from '../SettingLink.js';

function statusLine({session, progress: {lastCloudSync}}, {running, error, refusals}) {
  if (session === 'expired') return {status: 'missing', label: 'Sign in again'};
  if (session === 'none')
    return {status: 'neutral', icon: 'cloud-off-outline', label: 'Not signed in'};
  if (running) return {status: 'neutral', icon: 'sync', label: 'Syncing'};
  if (error) return {status: 'missing', label: `Not synced. ${error}`};
  if (refusals.length)
    return {status: 'missing', label: `${refusals.length} refused. ${refusals[0]}`};
  if (!lastCloudSync) return {status: 'neutral', label: 'Not synced yet'};
  return {
    status: 'have',
    label: `Synced ${new Date(lastCloudSync).toLocaleString(undefined, {month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit'})}`,
  };
}

export function CloudSection() {
  const dispatch = useDispatch();
  const sync = useSelector(state => state.sync);
  const status = useSelector(state => state.syncStatus);
  const pending = useSelector(selectPendingCount);
  const isOpen = sync.session === 'open';
  return (
    <SettingLink
      screen="SignIn"
      icon="cloud-outline"
      title="Cloud sync"
      detail={isOpen ? sync.owner.email : 'Sign in to keep your devices in step'}
      footer={
        isOpen && (
          <Button
            kind="secondary"
            label="Sync now"
            busy={status.running}
            onPress={() => dispatch(syncNow())}
          />
        )
      }>
      <StatusBadge {...statusLine(sync, status)} />
      <Text variant="detail" tone="muted">
        {counted(pending, 'change')} pending
      </Text>
    </SettingLink>
  );
}
