import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {StatusBadge} from '../../common/display/StatusBadge.js';
import {Text} from '../../common/display/Text.js';
import {Row} from '../../common/layout/Row.js';
import {space} from '../../theme/spacing.js';
import {materialDetail} from '../../utils/materials/describe.js';
import {formatQuantity} from '../../utils/materials/quantity.js';
import {StoredPhoto} from '../photos/StoredPhoto.js';

export const MaterialRow = memo(function MaterialRow({material, placeName, selected, onOpen}) {
  const {id, name, quantity, unit, photoKey} = material;
  return (
    <Row
      testID="material"
      selected={selected}
      leading={<StoredPhoto photoKey={photoKey} size={48} label={name} />}
      onPress={() => onOpen('MaterialEditor', {materialId: id})}>
      <View style={styles.line}>
        <Text bold style={styles.name}>
          {name}
        </Text>
        {quantity > 0 ? (
          <Text bold tabular>
            {formatQuantity(quantity, unit)}
          </Text>
        ) : (
          <StatusBadge status="missing" label="Run out" />
        )}
      </View>
      <View style={styles.line}>
        <Text variant="detail" style={styles.name}>
          {materialDetail(material)}
        </Text>
        <Text variant="detail" tone="muted" style={styles.name}>
          {placeName}
        </Text>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: {flexShrink: 1},
});
