import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { RadioList } from '../../../components/RadioList';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { getBillingErrorCode } from '../billingRequests';
import { useBillingMutation } from '../hooks/useBillingMutation';
import { usePlansQuery } from '../hooks/usePlansQuery';
import { BillingErrorNotice } from './BillingErrorNotice';

export function PurchaseForm(): ReactElement {
  const { t } = useTranslation();
  const plansQuery = usePlansQuery();
  const { mutate, isPending, variables: action, error } = useBillingMutation();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  if (plansQuery.isPending) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  if (plansQuery.isError) {
    return (
      <BillingErrorNotice
        code={getBillingErrorCode(plansQuery.error)}
        onRetry={() => void plansQuery.refetch()}
      />
    );
  }
  const planId = selectedPlanId ?? plansQuery.data[0]?.id;
  if (planId === undefined) {
    return <BillingErrorNotice code="unavailable" />;
  }
  return (
    <>
      <RadioList
        options={plansQuery.data.map(({ id, period, formattedPrice }) => ({
          value: id,
          label: t(`subscription.plans.${period}`),
          description: t(`subscription.prices.${period}`, { price: formattedPrice }),
        }))}
        value={planId}
        onChange={setSelectedPlanId}
      />
      {error && <BillingErrorNotice code={getBillingErrorCode(error)} />}
      <View>
        <Button
          label={t('subscription.buy')}
          isLoading={isPending && action.type === 'purchase'}
          isDisabled={isPending}
          onPress={() => mutate({ type: 'purchase', planId })}
        />
        <Button
          variant="text"
          label={t('subscription.restore')}
          isLoading={isPending && action.type === 'restore'}
          isDisabled={isPending}
          onPress={() => mutate({ type: 'restore' })}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('subscription.terms')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ loading: { paddingVertical: spacing.xxl } });
