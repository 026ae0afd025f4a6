import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {Notice} from '../../../common/display/Notice.js';
import {Text} from '../../../common/display/Text.js';
import {Form} from '../../../common/layout/Form.js';
import {importTable, pickCsv} from '../../../store/csv/importCsv.js';
import {guessMapping} from '../../../utils/csv/columns.js';
import {counted} from '../../../utils/text/phrases.js';
import {DetailPage} from '../../navigation/DetailPage.js';
import {ImportPreview} from './ImportPreview.js';
import {ImportSummary} from './ImportSummary.js';

export function CsvImportScreen({navigation}) {
  const dispatch = useDispatch();
  const [table, setTable] = useState(null);
  const [mapping, setMapping] = useState({});
  const [progress, setProgress] = useState(null);
  const [summary, setSummary] = useState(null);
  const [error, setError] = useState(null);
  const working = useRef(false); // A second press can come before the button is redrawn.

  async function attempt(step) {
    if (working.current) return;
    working.current = true;
    setError(null);
    await step().catch(failure => setError(failure.message));
    setProgress(null);
    working.current = false;
  }

  const pick = async () => {
    const picked = await dispatch(pickCsv());
    if (!picked) return;
    setTable(picked);
    setMapping(guessMapping(picked.headers));
  };
  const showProgress = share => {
    setProgress(share);
    return new Promise(resolve => setTimeout(resolve));
  };
  const runImport = async () =>
    setSummary(await dispatch(importTable(table, mapping, showProgress)));

  if (summary) {
    return (
      <DetailPage
        title="Import CSV"
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <ImportSummary summary={summary} />
      </DetailPage>
    );
  }

  const importing = progress !== null;
  const footer = (table || error) && (
    <>
      {error ? (
        <Notice status="missing" title="Not imported">
          <Text variant="detail">{error}</Text>
        </Notice>
      ) : null}
      {table ? (
        <Button
          label={
            importing
              ? `Importing, ${Math.round(progress * 100)}%`
              : `Import ${counted(table.rows.length, 'row')}`
          }
          busy={importing}
          onPress={() => attempt(runImport)}
        />
      ) : null}
    </>
  );

  return (
    <DetailPage title="Import CSV" footer={footer}>
      <Form>
        <Text bold={Boolean(table)}>
          {table?.name ??
            'Save your spreadsheet as CSV, with one material a row and headers on top. Only a name column is needed.'}
        </Text>
        <Button
          kind={table ? 'secondary' : 'primary'}
          label={table ? 'Choose another file' : 'Choose a file'}
          onPress={() => attempt(pick)}
        />
        {table ? <ImportPreview table={table} mapping={mapping} onMap={setMapping} /> : null}
      </Form>
    </DetailPage>
  );
}
