import {hookMaterialDraft} from '../hooks/names.js';
import {foldCase} from '../materials/twins.js';
import {capitalised} from '../text/phrases.js';
import {needLabel} from './lines.js';
import {checkLine} from './readiness.js';

/** A material that would meet `need` once it is saved. */
function draftFor(need, catalogue) {
  const hook = need.kind === 'hook' && catalogue.byId.get(need.hookId);
  if (hook) return hookMaterialDraft(hook, need.hookSize);
  const {category, description = '', colour, size} = need;
  return {category, name: capitalised(description), colour, size};
}

/** The lines that no place meets, like ones merged, each with the patterns that need it. */
export function missingNeeds(bench, patterns, linesOf) {
  const needs = new Map();
  for (const pattern of patterns) {
    for (const line of linesOf.get(pattern.id) ?? []) {
      const {need, state} = checkLine(bench, line);
      if (state === 'have') continue;
      const label = capitalised(needLabel(need, bench.catalogue));
      const key = need.material?.id ?? `${need.category} ${foldCase(label)}`;
      if (!needs.has(key)) {
        const {material, hookId, hookSize} = need;
        const draft = draftFor(need, bench.catalogue);
        needs.set(key, {
          key,
          label,
          draft,
          hookId,
          hookSize,
          materialId: material?.id,
          hasSubstitute: state === 'substitute',
          patternNames: [],
        });
      }
      const {patternNames} = needs.get(key);
      if (!patternNames.includes(pattern.name)) patternNames.push(pattern.name);
    }
  }
  return [...needs.values()];
}
