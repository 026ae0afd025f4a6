import {useMemo} from 'react';
import {Chip} from '../../common/controls/Chip.js';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {FilterChip} from '../../common/controls/Select.js';
import {optionsOf} from './hookChoices.js';

const WIRES = [
  {value: -1, label: 'Fine wire'},
  {value: 0, label: 'Standard wire'},
  {value: 1, label: 'Heavy wire'},
];

export const NO_FILTERS = {owned: false, manufacturer: null, type: null, eye: null, wire: null};

export const passes = (hook, filters, owned) =>
  (!filters.owned || owned.has(hook.id)) &&
  ['manufacturer', 'type', 'eye'].every(
    name => filters[name] === null || hook[name] === filters[name],
  ) &&
  (filters.wire === null || Math.sign(hook.wireX) === filters.wire);

export function HookFilters({catalogue, filters, onChange}) {
  const makers = useMemo(() => {
    const names = new Set(catalogue.hooks.map(hook => hook.manufacturer).filter(Boolean));
    return [...names].sort().map(name => ({value: name, label: name}));
  }, [catalogue]);
  const filter = name => ({
    value: filters[name],
    onChange: value => onChange({...filters, [name]: value}),
  });
  return (
    <ChipRow scrolls>
      <Chip
        role="checkbox"
        label="Owned"
        selected={filters.owned}
        onPress={() => onChange({...filters, owned: !filters.owned})}
      />
      <FilterChip
        label="Maker"
        anyLabel="All makers"
        options={makers}
        {...filter('manufacturer')}
      />
      <FilterChip
        label="Type"
        anyLabel="All types"
        options={optionsOf('type')}
        {...filter('type')}
      />
      <FilterChip label="Eye" anyLabel="Any eye" options={optionsOf('eye')} {...filter('eye')} />
      <FilterChip label="Wire" anyLabel="Any wire" options={WIRES} {...filter('wire')} />
    </ChipRow>
  );
}
