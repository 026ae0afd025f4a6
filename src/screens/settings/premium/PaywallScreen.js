import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {Icon} from '../../../common/display/Icon.js';
import {Notice} from '../../../common/display/Notice.js';
import {Text} from '../../../common/display/Text.js';
import {useToast} from '../../../common/display/Toast.js';
import {Form} from '../../../common/layout/Form.js';
import {Row} from '../../../common/layout/Row.js';
import {hasPremium} from '../../../store/premium/allowance.js';
import {selectEntitlement} from '../../../store/premium/premiumSlice.js';
import {getProducts, purchase} from '../../../store/premium/purchases.js';
import {FREE_LIMITS} from '../../../utils/premium/freeLimits.js';
import {DetailPage} from '../../navigation/DetailPage.js';
import {RestoreButton} from './RestoreButton.js';

const REASONS = {
  material: `The free plan holds ${FREE_LIMITS.material} materials`,
  pattern: `The free plan holds ${FREE_LIMITS.pattern} patterns`,
  csv: 'CSV import and export need Premium',
};

export function PaywallScreen({navigation, route}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const held = useSelector(selectEntitlement).plan;
  const [products, setProducts] = useState([]);
  const [plan, setPlan] = useState('lifetime');
  const [busy, setBusy] = useState(false);
  const hasItAll = held === 'lifetime' && dispatch(hasPremium());
  const goBack = () => navigation.isFocused() && navigation.goBack();

  useEffect(() => {
    dispatch(getProducts()).then(setProducts, error =>
      showToast({error: true, message: error.message}),
    );
  }, [dispatch, showToast]);

  const buy = async () => {
    setBusy(true);
    const {premium, failed, message} = await dispatch(purchase(plan));
    setBusy(false);
    if (failed) showToast({error: true, message: `The purchase failed. ${message}`});
    if (!premium) return;
    showToast({message: 'Premium is on'});
    goBack();
  };

  const renderProduct = product => (
    <Row
      key={product.plan}
      role="radio"
      selected={product.plan === plan}
      leading={
        <Icon name={product.plan === plan ? 'radiobox-marked' : 'radiobox-blank'} tone="action" />
      }
      onPress={() => setPlan(product.plan)}>
      <Text bold>{product.title}</Text>
      <Text variant="detail" tone="muted">
        {product.description}
      </Text>
    </Row>
  );

  return (
    <DetailPage title="Premium">
      <Form>
        {hasItAll ? (
          <Notice status="have" title="You have Premium for good" />
        ) : (
          <Text variant="title">{REASONS[route.params?.reason] ?? 'Room for the whole bench'}</Text>
        )}
        <Text>
          Premium lifts the limits on materials and patterns, and adds CSV import and export.
        </Text>
        {hasItAll ? null : (
          <>
            <View role="radiogroup" aria-label="Plan">
              {products.map(renderProduct)}
            </View>
            <Button label="Buy" busy={busy} onPress={buy} />
          </>
        )}
        <RestoreButton onRestored={goBack} />
        <Text variant="detail" tone="muted">
          This version takes no money.
        </Text>
      </Form>
    </DetailPage>
  );
}
