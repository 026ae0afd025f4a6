import {Chip} from '../../../common/controls/Chip.js';
import {ChipRow} from '../../../common/controls/ChipRow.js';
import {Row} from '../../../common/layout/Row.js';
import {useLayout} from '../../../theme/useLayout.js';

/** A row with one `action`, `{label, onPress}`, about `subject`; under it when text is large. */
export function ShopRow({action, subject, ...rowProps}) {
  const {largeText} = useLayout();
  const chip = action && (
    <Chip label={action.label} spoken={`${action.label}: ${subject}`} onPress={action.onPress} />
  );
  const placed = largeText ? {footer: chip && <ChipRow>{chip}</ChipRow>} : {accessory: chip};
  return <Row testID="shop-row" {...placed} {...rowProps} />;
}
