import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../common/controls/Button.js';
import {Notice} from '../../common/display/Notice.js';
import {Text} from '../../common/display/Text.js';
import {Block} from '../../common/layout/Block.js';
import {saveNow, selectSaveError} from '../../store/storage/storageSlice.js';

export function SaveErrorBanner() {
  const dispatch = useDispatch();
  const error = useSelector(selectSaveError);
  if (!error) return null;
  return (
    <Block tight>
      <Notice status="missing" title="Your latest changes are not saved">
        <Text variant="detail">
          {error}. They are kept while the app stays open. Free some space, then try again.
        </Text>
        <Button kind="secondary" label="Try again" onPress={() => dispatch(saveNow())} />
      </Notice>
    </Block>
  );
}
