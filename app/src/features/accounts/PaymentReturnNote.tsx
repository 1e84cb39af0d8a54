import { paymentReturnQuery } from '@resident/domain/features/rent/payment-rules';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { installed } from '../../platform/version';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/translate';

/** A phone's browser may keep the return from payment instead of handing it to the app. */
export function PaymentReturnNote(): ReactNode {
  const [returned, setReturned] = useState(false);
  useEffect(() => {
    if (!installed)
      void Linking.getInitialURL().then((url) => setReturned(url?.endsWith(paymentReturnQuery) ?? false));
  }, []);
  return returned && <Banner tone="info" message={t('stores.paidInApp')} />;
}
