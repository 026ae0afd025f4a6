import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../common/controls/IconButton.js';
import {Text} from '../../common/display/Text.js';
import {Row} from '../../common/layout/Row.js';
import {useLayout} from '../../theme/useLayout.js';

export function DraftLineRow({role, label, active, onDrag, onUp, onDown, onPress}) {
  const {narrow} = useLayout();
  const controls = (
    <View style={styles.controls}>
      <IconButton icon="arrow-up" label={`Move ${role} up`} disabled={!onUp} onPress={onUp} />
      <IconButton
        icon="arrow-down"
        label={`Move ${role} down`}
        disabled={!onDown}
        onPress={onDown}
      />
      <IconButton
        testID="drag-handle"
        icon="drag"
        tone="muted"
        label={`Drag ${role}`}
        onPressIn={onDrag}
      />
    </View>
  );
  return (
    <Row
      testID="draft-line"
      selected={active}
      {...{[narrow ? 'footer' : 'accessory']: controls}}
      onPress={onPress}>
      <Text variant="detail" tone="muted">
        {role}
      </Text>
      <Text bold>{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({controls: {flexDirection: 'row'}});
