import {useNavigation} from '@react-navigation/native';
import {Chip} from '../../common/controls/Chip.js';
import {IconButton} from '../../common/controls/IconButton.js';
import {Screen} from '../../common/layout/Screen.js';
import {useLayout} from '../../theme/useLayout.js';

function ShopCheckButton() {
  const navigation = useNavigation();
  const {narrow, twoPanes} = useLayout();
  const open = () =>
    navigation.navigate('Materials', {screen: 'ShopCheck', initial: false, pop: true});
  if (narrow || twoPanes) {
    return <IconButton icon="basket-check-outline" label="Shop check" onPress={open} />;
  }
  return <Chip icon="basket-check-outline" label="Shop" spoken="Shop check" onPress={open} />;
}

/** The first screen of a tab, with the Shop check one tap away. */
export function ListPage({actions, ...screenProps}) {
  const allActions = (
    <>
      <ShopCheckButton />
      {actions}
    </>
  );
  return <Screen actions={allActions} {...screenProps} />;
}
