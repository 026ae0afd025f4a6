import {DetailPage} from '../../navigation/DetailPage.js';

export const SignInScreen = () => <DetailPage title="SignInScreen" />;
