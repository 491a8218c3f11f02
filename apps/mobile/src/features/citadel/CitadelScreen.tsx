import { FlashList } from '@shopify/flash-list';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyMessage } from '../../components/EmptyMessage';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CitadelSummary } from './components/CitadelSummary';
import { HistoryDayGroup } from './components/HistoryDayGroup';
import { PointSources } from './components/PointSources';
import { useCitadelHistoryQuery } from './hooks/useCitadelHistoryQuery';
import { useCitadelQuery } from './hooks/useCitadelQuery';

export function CitadelScreen({ navigation }: RouteProps<'Citadel'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const citadel = useCitadelQuery();
  const { days, loadNextPage } = useCitadelHistoryQuery();
  const paddingBottom = spacing.xxl + useBottomInset();
  return (
    <StackScreen title={t('citadel.title')}>
      <FlashList
        testID="citadel-history"
        data={days}
        renderItem={({ item }) => <HistoryDayGroup day={item} today={today} />}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={
          <View style={styles.header}>
            <CitadelSummary citadel={citadel} />
            <PointSources recordCounts={citadel.recordCounts} />
            <Text
              variant="overline"
              color="textSecondary"
              role="heading"
              style={styles.historyTitle}
            >
              {t('citadel.history.title')}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <EmptyMessage
            icon={Landmark}
            title={t('citadel.history.emptyTitle')}
            message={t('citadel.history.emptyMessage')}
            action={{
              label: t('citadel.history.emptyAction'),
              onPress: () => navigation.navigate('Teachings'),
            }}
          />
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  historyTitle: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
