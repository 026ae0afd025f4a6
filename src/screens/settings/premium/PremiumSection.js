import {useDispatch, useSelector} from 'react-redux';
import {hasPremium} from '../../../store/premium/allowance.js';
import {selectEntitlement} from '../../../store/premium/premiumSlice.js';
import {FREE_LIMITS} from '../../../utils/premium/freeLimits.js';
import {SettingLink} from '../SettingLink.js';
import {RestoreButton} from './RestoreButton.js';

export function PremiumSection() {
  const {plan, expiresAt, premium: wasPremium} = useSelector(selectEntitlement);
  const premium = useDispatch()(hasPremium());
  const paid = expiresAt
    ? `Until ${new Date(expiresAt).toLocaleDateString()}`
    : 'No limits, with CSV import and export';
  const free = wasPremium
    ? 'Premium could not be confirmed. Go online and restore it.'
    : `Up to ${FREE_LIMITS.material} materials and ${FREE_LIMITS.pattern} patterns`;
  return (
    <SettingLink
      screen="Paywall"
      icon="star-outline"
      title={premium ? `Premium, ${plan}` : 'Free plan'}
      detail={premium ? paid : free}
      footer={<RestoreButton />}
    />
  );
}
