import {StyleSheet, View} from 'react-native';
import {StatusBadge} from '../../../common/display/StatusBadge.js';
import {Text} from '../../../common/display/Text.js';
import {space} from '../../../theme/spacing.js';
import {rackLines} from '../../../utils/materials/rackLines.js';

function Product({product}) {
  const {held, runOut} = rackLines(product);
  const {name, brand} = product;
  return (
    <View>
      <Text variant="detail" tone="muted">
        {brand && !name.startsWith(brand) ? `${name} · ${brand}` : name}
      </Text>
      {held.map(({label, values}) => (
        <Text key={label} bold>
          {label ? <Text>{label}: </Text> : null}
          {values.join(', ')}
        </Text>
      ))}
      {runOut.length ? (
        <StatusBadge status="missing" label={`Run out: ${runOut.join(', ')}`} />
      ) : null}
    </View>
  );
}

/** The colours and sizes owned of each product, to hold up against a shop's rack. */
export function Rack({products, whole}) {
  return (
    <View testID="rack" style={styles.rack}>
      {products.map(product => (
        <Product key={product.key} product={product} />
      ))}
      {whole ? null : (
        <Text variant="detail" tone="muted">
          And more, listed below.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({rack: {gap: space.sm}});
