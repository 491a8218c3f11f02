import { toCalendarDate } from '@portico/core';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { RowLayout } from '../../../components/RowLayout';
import { ENTITLEMENT } from '../../../db/entitlementRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useFormatters } from '../../../i18n/useFormatters';
import { getBillingErrorCode } from '../billingRequests';
import { useBillingMutation } from '../hooks/useBillingMutation';
import { usePremiumStatus } from '../hooks/usePremiumStatus';
import { openPaywall } from '../paywallStore';
import { BillingErrorNotice } from './BillingErrorNotice';

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = usePremiumStatus();
  const [{ expiresAt }] = useDeviceValue(ENTITLEMENT);
  const { mutate, isPending, error } = useBillingMutation();
  const statusRowProps = {
    icon: Crown,
    title: t('subscription.title'),
    value: t(`subscription.status.${status}`),
  };

  if (status === 'active') {
    const description =
      expiresAt === null
        ? undefined
        : t('subscription.paidThrough', { date: formatDate(toCalendarDate(expiresAt), 'long') });
    return (
      <ListGroup>
        <RowLayout {...statusRowProps} description={description} />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow {...statusRowProps} onPress={openPaywall} />
        <ListRow
          icon={RotateCcw}
          title={t('subscription.restore')}
          isLoading={isPending}
          onPress={() => mutate({ type: 'restore' })}
        />
      </ListGroup>
      {error && <BillingErrorNotice code={getBillingErrorCode(error)} />}
    </>
  );
}
