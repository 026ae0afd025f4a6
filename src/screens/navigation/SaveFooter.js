import {Button} from '../../common/controls/Button.js';
import {Text} from '../../common/display/Text.js';

/** An editor's Save button, under the first of its `errors`, whose field may be out of view. */
export function SaveFooter({errors, onSave}) {
  const [first] = Object.values(errors);
  return (
    <>
      {first ? (
        <Text variant="detail" bold tone="missing">
          Not saved. {first}.
        </Text>
      ) : null}
      <Button label="Save" onPress={onSave} />
    </>
  );
}
