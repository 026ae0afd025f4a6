import {isCloseByRule} from '../../src/utils/hooks/closeness.js';

/** The share of published pairs that the rule names, and of the chart that it admits for a hook. */
export function closeFigures({hooks, byId}) {
  const pairs = hooks.flatMap(hook => hook.swaps.map(({id}) => isCloseByRule(hook, byId.get(id))));
  let admitted = 0;
  for (const hook of hooks) {
    admitted += hooks.filter(other => other !== hook && isCloseByRule(hook, other)).length;
  }
  return {
    named: pairs.filter(Boolean).length / pairs.length,
    admitted: admitted / hooks.length / (hooks.length - 1),
  };
}
