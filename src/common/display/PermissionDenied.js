import {Linking} from 'react-native';
import {Button} from '../controls/Button.js';
import {Notice} from './Notice.js';
import {Text} from './Text.js';

/** `what` is the permission that was refused: "the camera" or "your photos". */
export function PermissionDenied({what}) {
  return (
    <Notice status="missing" icon="camera-off-outline" title={`No access to ${what}`}>
      <Text variant="detail">Allow it for this app in the system settings.</Text>
      <Button kind="secondary" label="Open settings" onPress={() => Linking.openSettings()} />
    </Notice>
  );
}
