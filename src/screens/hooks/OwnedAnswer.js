import {useSelector} from 'react-redux';
import {Notice} from '../../common/display/Notice.js';
import {Text} from '../../common/display/Text.js';
import {selectPlaceOf} from '../../store/locations/selectors.js';
import {answerText} from '../../utils/hooks/answerText.js';
import {checkOwned} from '../../utils/hooks/ownedCheck.js';
import {useHookQuestion} from './useHookQuestion.js';

/** The owned-hook check's verdict: a line of text or, given a `variant`, a card that heads a screen. */
export function OwnedAnswer({hookId, size, variant}) {
  const question = useHookQuestion(hookId, size);
  const placeOf = useSelector(selectPlaceOf);
  if (!question.hook) return null;
  const answer = checkOwned(question);
  const {status, headline, detail, caution} = answerText({
    source: question.hook,
    size,
    answer,
    placeOf,
  });
  if (!variant) {
    return (
      <Text variant="detail">
        <Text variant="detail" bold>
          {headline}
          {answer.verdict === 'none' ? '.' : ':'}
        </Text>{' '}
        {detail} {caution}
      </Text>
    );
  }
  return (
    <Notice
      testID="owned-answer"
      status={status}
      variant={variant}
      title={`${headline}${answer.verdict === 'none' ? '' : ':'}`}>
      <Text>{detail}</Text>
      {caution ? (
        <Text variant="detail" tone="muted">
          {caution}
        </Text>
      ) : null}
    </Notice>
  );
}
