import {Text} from '../../../common/display/Text.js';

const LABELS = {matched: 'Matched', missing: 'Not matched', skipped: 'Passed over'};

const asRead = ({text, readAs}) => (readAs ? `${text} (${readAs})` : text);

/** How the query's words were taken, so that a tier can tell whether to trust the verdict. */
export function WordsRead({words}) {
  const groups = Object.entries(LABELS)
    .map(([state, label]) => [label, words.filter(word => word.state === state)])
    .filter(([, group]) => group.length);
  return (
    <Text testID="words-read" variant="detail" tone="muted">
      {groups.map(([label, group]) => `${label}: ${group.map(asRead).join(' ')}`).join('\n')}
    </Text>
  );
}
