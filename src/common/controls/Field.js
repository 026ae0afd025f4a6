import {InputBox} from './InputBox.js';
import {Labelled} from './Labelled.js';

/** A labelled text input. Other props go to the TextInput; children sit under it. */
export function Field({label, error, hint, style, children, ...inputProps}) {
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <InputBox label={label} invalid={Boolean(error)} {...inputProps} />
      {children}
    </Labelled>
  );
}
