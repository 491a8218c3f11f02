import { calculateActivityPoints, type CalendarDate } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { TimelineHeading } from '../../../components/TimelineHeading';
import type { HistoryDay } from '../../../db/citadelHistoryRepository';
import { useContent } from '../../../hooks/useContent';
import { spacing } from '../../../theme';
import { ACTIVITY_ICONS } from '../activityIcons';
import { describeActivity } from '../describeActivity';
import { PointsRow } from './PointsRow';

interface HistoryDayGroupProps {
  day: HistoryDay;
  today: CalendarDate;
}

export function HistoryDayGroup({ day, today }: HistoryDayGroupProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  return (
    <View style={styles.day}>
      <TimelineHeading date={day.date} today={today} />
      <ListGroup>
        {day.activities.map((activity, index) => (
          <PointsRow
            key={index}
            icon={ACTIVITY_ICONS[activity.kind]}
            points={calculateActivityPoints(activity)}
            {...describeActivity(t, content, activity)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ day: { paddingBottom: spacing.sm } });
