import {useState} from 'react';
import {Chip} from '../../../common/controls/Chip.js';
import {ChipRow} from '../../../common/controls/ChipRow.js';
import {Labelled} from '../../../common/controls/Labelled.js';
import {BarcodeSheet} from '../BarcodeSheet.js';

export function BarcodesField({value, error, onChange}) {
  const [scanning, setScanning] = useState(false);
  return (
    <Labelled label="Barcodes" error={error}>
      <ChipRow>
        {value.map(code => (
          <Chip
            key={code}
            label={code}
            spoken={`Remove barcode ${code}`}
            trailingIcon="close"
            onPress={() => onChange(value.filter(other => other !== code))}
          />
        ))}
        <Chip icon="barcode-scan" label="Add a barcode" onPress={() => setScanning(true)} />
      </ChipRow>
      {scanning ? (
        <BarcodeSheet
          onCode={code => onChange([...new Set([...value, code])])}
          onClose={() => setScanning(false)}
        />
      ) : null}
    </Labelled>
  );
}
