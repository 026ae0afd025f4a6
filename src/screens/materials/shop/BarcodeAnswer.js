import {useSelector} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {Form} from '../../../common/layout/Form.js';
import {selectLive} from '../../../store/records/selectors.js';
import {checkBarcode, NOT_A_BARCODE, readBarcode} from '../../../utils/materials/barcodes.js';
import {Answer} from './Answer.js';
import {ShopVerdict} from './ShopVerdict.js';

export function BarcodeAnswer({query, paused, itemAction, onAdd, onAttach}) {
  const materials = useSelector(selectLive.material);
  const code = readBarcode(query);
  if (!code) {
    return (
      <Form>
        {paused ? (
          <ShopVerdict verdict="refused" message={NOT_A_BARCODE} />
        ) : (
          <ShopVerdict verdict="typing" />
        )}
      </Form>
    );
  }

  const answer = checkBarcode(materials, code);
  if (answer.verdict !== 'new') return <Answer answer={answer} itemAction={itemAction} />;
  return (
    <Form>
      <ShopVerdict
        verdict="new"
        message="No material has this code yet, so you may still own this. Look it up by name once, and the next scan will know."
      />
      <Button label="Find it and attach the code" onPress={() => onAttach(code)} />
      <Button
        kind="secondary"
        label="Add as a new material"
        onPress={() => onAdd({barcodes: [code]})}
      />
    </Form>
  );
}
