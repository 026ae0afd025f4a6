import {hookName} from '../hooks/names.js';
import {DEFAULT_UNITS} from './categories.js';
import {parseQuantity} from './quantity.js';

// The Material Editor's form: a material whose quantity is still text.

export function toForm(material) {
  const {category, hookId, photoKey, locationId, quantity = 1} = material;
  return {
    category,
    hookId,
    photoKey,
    locationId,
    name: material.name ?? '',
    brand: material.brand ?? '',
    colour: material.colour ?? '',
    size: material.size ?? '',
    notes: material.notes ?? '',
    quantity: String(quantity),
    unit: material.unit ?? DEFAULT_UNITS[category] ?? 'pcs',
    barcodes: material.barcodes ?? [],
  };
}

export const toFields = form => ({
  ...form,
  quantity: form.quantity.trim() ? parseQuantity(form.quantity) : undefined,
});

export const changedNames = (form, initial) =>
  Object.keys(form).filter(name => String(form[name]) !== String(initial[name]));

/** The unit follows the category unless it was chosen, and what is no longer a hook is unlinked. */
export function withCategory(form, category) {
  const unitWasDefault = form.unit === (DEFAULT_UNITS[form.category] ?? 'pcs');
  return {
    ...form,
    category,
    unit: unitWasDefault ? DEFAULT_UNITS[category] : form.unit,
    hookId: form.category === 'hook' && category !== 'hook' ? undefined : form.hookId,
  };
}

/** Links `hook`, and names a hook material after it unless the user has typed something else. */
export function withHook(form, {hook, size}, previous) {
  const linked = {...form, hookId: hook.id, size: size ?? form.size};
  if (form.category !== 'hook') return linked;
  if (!form.name || (previous && form.name === hookName(previous))) linked.name = hookName(hook);
  if (!form.brand || form.brand === previous?.manufacturer) linked.brand = hook.manufacturer ?? '';
  return linked;
}
