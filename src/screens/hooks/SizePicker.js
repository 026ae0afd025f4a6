import {Chip} from '../../common/controls/Chip.js';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {FilterChip} from '../../common/controls/Select.js';
import {ALL_SIZES, formatSize} from '../../utils/hooks/sizes.js';

const EVERY_SIZE = ALL_SIZES.map(value => ({value, label: formatSize(value)}));

/** The chosen size, which can be any, then the sizes that the chart lists for the hook. */
export function SizePicker({hook, size, onChange}) {
  return (
    <ChipRow scrolls>
      <FilterChip
        label="Size"
        anyLabel="Any size"
        idleLabel="Any size"
        options={EVERY_SIZE}
        value={size}
        onChange={onChange}
      />
      {hook.sizes.map(each => (
        <Chip
          key={each}
          label={formatSize(each)}
          spoken={`Size ${each}`}
          selected={each === size}
          onPress={() => onChange(each === size ? null : each)}
        />
      ))}
    </ChipRow>
  );
}
