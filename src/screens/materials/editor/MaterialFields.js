import {StyleSheet, View} from 'react-native';
import {Field} from '../../../common/controls/Field.js';
import {SelectField} from '../../../common/controls/Select.js';
import {space} from '../../../theme/spacing.js';
import {useLayout} from '../../../theme/useLayout.js';
import {CATEGORY_OPTIONS} from '../../../utils/materials/categories.js';
import {withCategory} from '../../../utils/materials/form.js';
import {UNITS} from '../../../utils/records/choices.js';
import {PhotoField} from '../../photos/PhotoField.js';
import {BarcodesField} from './BarcodesField.js';
import {DuplicateWarning} from './DuplicateWarning.js';
import {HookLinkField} from './HookLinkField.js';
import {LocationField} from './LocationField.js';
import {SuggestingField} from './SuggestingField.js';

const UNIT_OPTIONS = UNITS.map(unit => ({value: unit, label: unit}));

const SIZE_EXAMPLES = {
  hook: '14, 1/0…',
  hackle: '14, 16…',
  thread: '8/0, 70 denier…',
  bead: '2.8 mm, 1/8"…',
  wire: 'Small, .015…',
  tinsel: 'Small, Medium…',
};

export function MaterialFields({materialId, form, errors, setForm}) {
  const {largeText} = useLayout();
  const set = name => value => setForm(latest => ({...latest, [name]: value}));
  const text = name => ({value: form[name], error: errors[name], onChangeText: set(name)});
  const isHook = form.category === 'hook';
  const hookField = <HookLinkField form={form} error={errors.hookId} onChange={setForm} />;
  const half = !largeText && styles.half;

  return (
    <>
      <SelectField
        label="Category"
        options={CATEGORY_OPTIONS}
        value={form.category}
        error={errors.category}
        onChange={category => setForm(withCategory(form, category))}
      />
      {isHook ? hookField : null}
      <Field label="Name" autoCapitalize="words" autoCorrect={false} {...text('name')} />
      <SuggestingField label="Brand" name="brand" category={form.category} {...text('brand')} />
      <SuggestingField label="Colour" name="colour" category={form.category} {...text('colour')} />
      <Field
        label="Size"
        placeholder={SIZE_EXAMPLES[form.category]}
        autoCorrect={false}
        {...text('size')}
      />
      <DuplicateWarning draft={{...form, id: materialId}} />
      <View style={[styles.pair, !largeText && styles.sideBySide]}>
        <Field
          label="Quantity"
          inputMode="decimal"
          selectTextOnFocus
          style={half}
          {...text('quantity')}
        />
        <SelectField
          label="Unit"
          options={UNIT_OPTIONS}
          value={form.unit}
          style={half}
          onChange={set('unit')}
        />
      </View>
      <LocationField value={form.locationId} onChange={set('locationId')} />
      <PhotoField value={form.photoKey} onChange={set('photoKey')} />
      <BarcodesField value={form.barcodes} error={errors.barcodes} onChange={set('barcodes')} />
      {isHook ? null : hookField}
      <Field label="Notes" multiline {...text('notes')} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: {gap: space.md},
  sideBySide: {flexDirection: 'row'},
  half: {flex: 1},
});
