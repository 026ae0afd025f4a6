import {useMemo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {SelectField} from '../../../common/controls/Select.js';
import {SectionLabel} from '../../../common/display/SectionLabel.js';
import {StatusBadge} from '../../../common/display/StatusBadge.js';
import {Text} from '../../../common/display/Text.js';
import {planImport} from '../../../store/csv/importCsv.js';
import {COLUMNS} from '../../../utils/csv/columns.js';
import {capitalised} from '../../../utils/text/phrases.js';

const PREVIEW_ROWS = 20;
const SHOWN = ['name', 'brand', 'colour', 'size', 'quantity', 'location'];

/** The choice of columns, and the first rows as they would be read with it. */
export function ImportPreview({table: {headers, rows}, mapping, onMap}) {
  const dispatch = useDispatch();
  const first = useMemo(() => rows.slice(0, PREVIEW_ROWS), [rows]);
  const plan = useMemo(() => {
    const trial = dispatch(planImport(headers, mapping));
    first.forEach(trial.addRow);
    return trial;
  }, [dispatch, headers, mapping, first]);

  const options = [
    {value: null, label: 'Not in this file'},
    ...headers.map((header, at) => ({value: at, label: header || `Column ${at + 1}`})),
  ];
  const notes = (list, status, line) =>
    list
      .filter(note => note.line === line)
      .map(({reason}) => <StatusBadge key={reason} status={status} label={reason} />);

  return (
    <>
      <SectionLabel title="Columns" note="guessed from the headers" />
      {COLUMNS.map(column => (
        <SelectField
          key={column}
          label={capitalised(column.replace('_', ' '))}
          options={options}
          value={mapping[column] ?? null}
          onChange={at => onMap({...mapping, [column]: at})}
        />
      ))}
      <SectionLabel title="Preview" note={`${first.length} of ${rows.length} rows`} />
      {first.map(({line, cells}) => (
        <View key={line} testID="preview-row">
          <Text variant="detail" numberOfLines={3}>
            <Text variant="detail" tone="muted">
              Line {line}:{' '}
            </Text>
            {SHOWN.map(column => cells[mapping[column]])
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {notes(plan.skipped, 'missing', line)}
          {notes(plan.warnings, 'neutral', line)}
        </View>
      ))}
    </>
  );
}
