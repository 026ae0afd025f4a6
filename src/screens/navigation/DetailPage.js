import {useNavigation} from '@react-navigation/native';
import {Screen} from '../../common/layout/Screen.js';

/** A screen that was opened from another. */
export function DetailPage(screenProps) {
  const navigation = useNavigation();
  return <Screen onBack={() => navigation.goBack()} {...screenProps} />;
}
