import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Text} from '../../../common/display/Text.js';
import {space} from '../../../theme/spacing.js';
import {toQrText} from '../../../utils/peer/invitation.js';

export function Invitation({invitation}) {
  const {host, port, code} = invitation;
  return (
    <View style={styles.invitation}>
      <Text centred>On the other device, scan this or type the code.</Text>
      <View testID="qr" role="img" aria-label="Pairing code as a QR code">
        <QRCode value={toQrText(invitation)} size={232} quietZone={16} />
      </View>
      <Text testID="pairing-code" variant="verdict" tabular>
        {code.slice(0, 3)} {code.slice(3)}
      </Text>
      <Text variant="detail" tone="muted" centred>
        It works for 5 minutes. This device’s address is {host}:{port}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({invitation: {alignItems: 'center', gap: space.sm}});
