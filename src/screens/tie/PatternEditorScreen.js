import {useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../common/controls/Button.js';
import {Field} from '../../common/controls/Field.js';
import {SectionLabel} from '../../common/display/SectionLabel.js';
import {Block} from '../../common/layout/Block.js';
import {selectCatalogue} from '../../store/hooks/catalogue.js';
import {savePattern} from '../../store/patterns/editPatterns.js';
import {selectLinesByPattern} from '../../store/patterns/selectors.js';
import {selectTable} from '../../store/records/selectors.js';
import {sizes} from '../../theme/spacing.js';
import {inRecipeOrder, needLabel, needOf} from '../../utils/patterns/lines.js';
import {LIMITS} from '../../utils/records/limits.js';
import {DetailPage} from '../navigation/DetailPage.js';
import {SaveFooter} from '../navigation/SaveFooter.js';
import {useLeaveGuard} from '../navigation/useLeaveGuard.js';
import {PhotoField} from '../photos/PhotoField.js';
import {DraftLineRow} from './DraftLineRow.js';
import {LineSheet} from './LineSheet.js';

let linesBegun = 0;
const newLine = isFirst => ({
  key: `new ${++linesBegun}`,
  role: isFirst ? 'Hook' : '',
  quantityNeeded: 1,
});
const keyOf = line => line.id ?? line.key;

function moved(lines, from, to) {
  const next = lines.filter((_, at) => at !== from);
  next.splice(to, 0, lines[from]);
  return next;
}

export function PatternEditorScreen({navigation, route}) {
  const patternId = route.params?.patternId;
  const dispatch = useDispatch();
  const pattern = useSelector(state => selectTable.pattern(state)[patternId]) ?? {};
  const storedLines = useSelector(selectLinesByPattern).get(patternId);
  const materials = useSelector(selectTable.material);
  const catalogue = useSelector(selectCatalogue);
  const [initial] = useState({
    name: pattern.name ?? '',
    notes: pattern.notes ?? '',
    photoKey: pattern.photoKey,
    lines: inRecipeOrder(pattern, storedLines),
  });
  const [form, setForm] = useState(initial);
  const [errors, setErrors] = useState({});
  const [editing, setEditing] = useState(null);
  const {question, leave} = useLeaveGuard(form !== initial);
  const {lines} = form;
  const set = name => value => setForm(latest => ({...latest, [name]: value}));
  const isListed = lines.includes(editing);

  const finishLine = next => {
    set('lines')(next);
    setEditing(null);
  };
  const keepLine = fields => {
    const line = {...editing, ...fields};
    finishLine(isListed ? lines.map(each => (each === editing ? line : each)) : [...lines, line]);
  };

  const save = () => {
    const result = dispatch(savePattern({patternId, form, initial}));
    if (result.reason === 'limit') return navigation.push('Paywall', {reason: 'pattern'});
    if (!result.ok) return setErrors(result.errors);
    leave(
      patternId
        ? undefined
        : () => navigation.replace('PatternDetail', {patternId: result.records[0].id}),
    );
  };

  const renderLine = ({item: line, drag, isActive}) => {
    const at = lines.indexOf(line);
    const moveTo = to => (lines[to] ? () => set('lines')(moved(lines, at, to)) : undefined);
    return (
      <DraftLineRow
        role={line.role}
        label={needLabel(needOf(line, materials), catalogue)}
        active={isActive}
        onDrag={drag}
        onUp={moveTo(at - 1)}
        onDown={moveTo(at + 1)}
        onPress={() => setEditing(line)}
      />
    );
  };

  const header = (
    <Block>
      <Field
        label="Name"
        autoCapitalize="words"
        value={form.name}
        error={errors.name}
        onChangeText={set('name')}
      />
      <SectionLabel title="Recipe" />
    </Block>
  );
  const isFull = lines.length >= LIMITS.recipeLines;
  const rest = (
    <Block>
      <Button
        kind="secondary"
        icon="plus"
        label={isFull ? `At most ${LIMITS.recipeLines} lines` : 'Add line'}
        disabled={isFull}
        onPress={() => setEditing(newLine(!lines.length))}
      />
      <PhotoField value={form.photoKey} onChange={set('photoKey')} />
      <Field
        label="Notes"
        multiline
        value={form.notes}
        error={errors.notes}
        onChangeText={set('notes')}
      />
    </Block>
  );

  return (
    <DetailPage
      title={patternId ? 'Edit pattern' : 'New pattern'}
      footer={<SaveFooter errors={errors} onSave={save} />}>
      <DraggableFlatList
        data={lines}
        keyExtractor={keyOf}
        renderItem={renderLine}
        onDragEnd={({data}) => set('lines')(data)}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={rest}
      />
      {editing ? (
        <LineSheet
          line={editing}
          initialNeed={
            isListed ? needOf(editing, materials) : {kind: editing.role ? 'hook' : 'text'}
          }
          onDone={keepLine}
          onRemove={isListed ? () => finishLine(lines.filter(each => each !== editing)) : null}
          onClose={() => setEditing(null)}
        />
      ) : null}
      {question}
    </DetailPage>
  );
}

const styles = StyleSheet.create({list: {flex: 1, maxWidth: sizes.form}});
