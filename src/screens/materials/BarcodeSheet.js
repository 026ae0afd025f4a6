import {useState} from 'react';
import {Button} from '../../common/controls/Button.js';
import {CodeReader} from '../../common/controls/CodeReader.js';
import {Field} from '../../common/controls/Field.js';
import {Form} from '../../common/layout/Form.js';
import {Sheet} from '../../common/layout/Sheet.js';
import {NOT_A_BARCODE, readBarcode} from '../../utils/materials/barcodes.js';

/** Gets one packet's code, by camera or typed, and closes. */
export function BarcodeSheet({onCode, onClose}) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  const accept = text => {
    const code = readBarcode(text);
    if (!code) return setError(NOT_A_BARCODE);
    onClose();
    onCode(code);
  };

  return (
    <Sheet title="Scan a barcode" onClose={onClose}>
      <Form>
        <CodeReader kind="barcode" onScan={accept} />
        <Field
          label="Or type its digits"
          inputMode="numeric"
          value={typed}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={() => accept(typed)}
        />
        {typed ? <Button label="Use this code" onPress={() => accept(typed)} /> : null}
      </Form>
    </Sheet>
  );
}
