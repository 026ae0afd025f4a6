import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {useToast} from '../../../common/display/Toast.js';
import {Form} from '../../../common/layout/Form.js';
import {selectPlaceOf} from '../../../store/locations/selectors.js';
import {deleteMaterial} from '../../../store/materials/editMaterials.js';
import {selectLive, selectTable} from '../../../store/records/selectors.js';
import {writeRecord} from '../../../store/records/writeRecords.js';
import {materialLabel} from '../../../utils/materials/describe.js';
import {changedNames, toFields, toForm} from '../../../utils/materials/form.js';
import {likelyLocationId} from '../../../utils/materials/habits.js';
import {readDraft} from '../../../utils/records/schema.js';
import {DetailPage} from '../../navigation/DetailPage.js';
import {SaveFooter} from '../../navigation/SaveFooter.js';
import {useLeaveGuard} from '../../navigation/useLeaveGuard.js';
import {DeleteMaterialSheet} from './DeleteMaterialSheet.js';
import {MaterialFields} from './MaterialFields.js';

function formForNew(state, draft = {}) {
  const locationId =
    draft.locationId ?? likelyLocationId(selectLive.material(state), draft.category);
  return toForm({...draft, locationId: selectPlaceOf(state)(locationId).id});
}

/** The errors that Save reported, less those that have been put right since. */
function stillWrong(reported, form) {
  const now = readDraft('material', toFields(form));
  return Object.fromEntries(Object.entries(now ?? {}).filter(([name]) => name in reported));
}

export function MaterialEditorScreen({navigation, route}) {
  const {materialId, draft} = route.params ?? {};
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const material = useSelector(state => selectTable.material(state)[materialId]);
  const [initial] = useState(() =>
    material ? toForm(material) : formForNew(store.getState(), draft),
  );
  const [form, setForm] = useState(initial);
  const [reported, setReported] = useState({});
  const [deleting, setDeleting] = useState(false);

  const changed = changedNames(form, initial);
  const {question, leave} = useLeaveGuard(changed.length > 0);
  const errors = stillWrong(reported, form);

  const save = () => {
    const all = toFields(form);
    // Sync may have changed the other fields, or deleted the material, while the editor was open.
    const edits = Object.fromEntries(changed.map(name => [name, all[name]]));
    const fields = material ? {...edits, id: materialId, deleted: false} : all;
    const result = dispatch(writeRecord('material', fields));
    if (result.reason === 'limit') return navigation.push('Paywall', {reason: 'material'});
    if (!result.ok) return setReported(result.errors);
    if (!material) showToast({message: `Added ${materialLabel(result.record)}`});
    leave();
  };

  const remove = () => {
    setDeleting(false);
    dispatch(deleteMaterial(materialId));
    leave();
  };

  return (
    <DetailPage
      title={material ? 'Edit material' : 'New material'}
      footer={<SaveFooter errors={errors} onSave={save} />}>
      <Form>
        <MaterialFields materialId={materialId} form={form} errors={errors} setForm={setForm} />
        {material ? (
          <Button kind="danger" label="Delete" onPress={() => setDeleting(true)} />
        ) : null}
      </Form>
      {deleting ? (
        <DeleteMaterialSheet
          material={material}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      ) : null}
      {question}
    </DetailPage>
  );
}
