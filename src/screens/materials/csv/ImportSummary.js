import {Notice} from '../../../common/display/Notice.js';
import {Text} from '../../../common/display/Text.js';
import {Block} from '../../../common/layout/Block.js';
import {List} from '../../../common/layout/List.js';
import {Row} from '../../../common/layout/Row.js';
import {counted} from '../../../utils/text/phrases.js';

const renderNote = ({item: {line, reason, outcome}}) => (
  <Row>
    <Text variant="detail" bold>
      Line {line}, {outcome}
    </Text>
    <Text variant="detail">{reason}</Text>
  </Row>
);

export function ImportSummary({summary: {materials, skipped, warnings}}) {
  const errors = skipped.filter(note => !note.duplicate).length;
  const notes = [
    ...skipped.map(note => ({...note, outcome: 'skipped'})),
    ...warnings.map(note => ({...note, outcome: 'added'})),
  ];
  const header = (
    <Block>
      <Notice
        status={errors ? 'substitute' : 'have'}
        icon="tray-arrow-down"
        variant="title"
        title={`${materials.length} added, ${skipped.length} skipped`}>
        <Text>
          {counted(errors, 'error')}, {skipped.length - errors} already on your bench.
        </Text>
      </Notice>
    </Block>
  );
  return <List tabIndex={0} data={notes} renderItem={renderNote} ListHeaderComponent={header} />;
}
