import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {Field} from '../../../common/controls/Field.js';
import {Text} from '../../../common/display/Text.js';
import {ConfirmSheet} from '../../../common/layout/ConfirmSheet.js';
import {Form} from '../../../common/layout/Form.js';
import {deleteAccount, signOut} from '../../../store/sync/account.js';

export function AccountForm({owner}) {
  const dispatch = useDispatch();
  const [deleting, setDeleting] = useState(false);
  const [password, setPassword] = useState('');
  const [{busy, error}, setAttempt] = useState({});

  const remove = () => {
    setAttempt({busy: true});
    dispatch(deleteAccount(password)).catch(failure => setAttempt({error: failure.message}));
  };

  return (
    <Form>
      <Text>
        Signed in as {owner.email} at {owner.serverUrl}.
      </Text>
      <Button kind="secondary" label="Sign out" onPress={() => dispatch(signOut())} />
      <Button kind="danger" label="Delete account" onPress={() => setDeleting(true)} />
      <Text variant="detail" tone="muted">
        Either way, your bench stays on this device.
      </Text>
      {deleting ? (
        <ConfirmSheet
          title="Delete your account?"
          message="The server erases your account, records and photos. This cannot be undone."
          confirmLabel="Delete for good"
          busy={busy}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}>
          <Field
            label="Password"
            secureTextEntry
            autoCapitalize="none"
            value={password}
            error={error}
            onChangeText={setPassword}
          />
        </ConfirmSheet>
      ) : null}
    </Form>
  );
}
