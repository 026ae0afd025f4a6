import {useSelector} from 'react-redux';
import {selectOwner, selectSession} from '../../../store/sync/syncSlice.js';
import {DetailPage} from '../../navigation/DetailPage.js';
import {AccountForm} from './AccountForm.js';
import {SignInForm} from './SignInForm.js';

export function SignInScreen({navigation}) {
  const owner = useSelector(selectOwner);
  const isOpen = useSelector(selectSession) === 'open';
  return (
    <DetailPage title="Cloud sync">
      {isOpen ? (
        <AccountForm owner={owner} />
      ) : (
        <SignInForm owner={owner} onDone={() => navigation.isFocused() && navigation.goBack()} />
      )}
    </DetailPage>
  );
}
