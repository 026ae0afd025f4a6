import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {Field} from '../../../common/controls/Field.js';
import {Notice} from '../../../common/display/Notice.js';
import {Text} from '../../../common/display/Text.js';
import {Form} from '../../../common/layout/Form.js';
import {Sheet} from '../../../common/layout/Sheet.js';
import {completeLogin, defaultServerUrl, requestLogin} from '../../../store/sync/account.js';

export function SignInForm({owner, onDone}) {
  const dispatch = useDispatch();
  const [form, setForm] = useState(() => ({
    address: dispatch(defaultServerUrl()),
    email: owner?.email ?? '',
    password: '',
  }));
  const [{busy, errors = {}, login, otherOwner}, setAttempt] = useState({});
  const text = name => ({
    value: form[name],
    error: errors[name],
    autoCapitalize: 'none',
    autoCorrect: false,
    onChangeText: value => setForm({...form, [name]: value}),
  });

  const complete = (granted, choice) =>
    dispatch(completeLogin(granted, choice)).then(onDone, error =>
      setAttempt({errors: {form: error.message}}),
    );

  const submit = async isNew => {
    setAttempt({busy: isNew ? 'new' : 'known'});
    const attempt = await dispatch(requestLogin({...form, isNew}));
    if (attempt.login && !attempt.otherOwner) await complete(attempt.login);
    else setAttempt(attempt);
  };

  return (
    <Form>
      <Field label="Email" inputMode="email" autoComplete="email" {...text('email')} />
      <Field
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={() => submit(false)}
        {...text('password')}
      />
      <Field label="Server" inputMode="url" placeholder="https://" {...text('address')} />
      {errors.form ? <Notice status="missing" title={errors.form} /> : null}
      <Button
        label="Sign in"
        busy={busy === 'known'}
        disabled={busy === 'new'}
        onPress={() => submit(false)}
      />
      <Button
        kind="secondary"
        label="Create account"
        busy={busy === 'new'}
        disabled={busy === 'known'}
        onPress={() => submit(true)}
      />
      {otherOwner ? (
        <Sheet title="Whose bench is this?" onClose={() => setAttempt({})}>
          <Form>
            <Text>
              The bench on this device belongs to {otherOwner.email}. If you set it aside, it comes
              back when that account signs in here again.
            </Text>
            <Button label="Set it aside" onPress={() => complete(login, {setAside: true})} />
            <Button
              kind="secondary"
              label={`Copy it into ${login.account.email}`}
              onPress={() => complete(login)}
            />
          </Form>
        </Sheet>
      ) : null}
    </Form>
  );
}
