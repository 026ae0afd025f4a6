import {DetailPage} from '../../navigation/DetailPage.js';

export const PairingScreen = () => <DetailPage title="PairingScreen" />;
