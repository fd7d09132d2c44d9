import { parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DayTotalsCard } from '../../components/activities/DayTotalsCard';
import { FeedCard } from '../../components/activities/FeedCard';
import { NewActivityButton } from '../../components/activities/NewActivityButton';
import { TabScreen } from '../../components/app/TabScreen';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips';
import { Column } from '../../components/ui/Flex';
import { PagedList } from '../../components/ui/PagedList';
import { SectionTitle } from '../../components/ui/Section';
import { formatCalendarDate } from '../../domain/formatting/formatCalendarDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  countActivitiesToReview,
  listActivities,
  type FeedFilter,
} from '../../repositories/activityRepository';
import { SPACING } from '../../theme/tokens';
import { rematchPendingCalls } from '../../usecases/calls/rematchPendingCalls';

const EMPTY_STATES: Record<FeedFilter, EmptyStateProps> = {
  all: {
    icon: 'call-outline',
    message: 'No activity yet — make a call or send an email.',
  },
  toReview: {
    icon: 'checkmark-done-outline',
    message: 'Nothing to review. You’re all caught up.',
  },
  call: {
    icon: 'call-outline',
    message: 'No calls yet. Call a contact and it shows up here.',
  },
  email: {
    icon: 'mail-outline',
    message: 'No emails yet. Write one from a contact’s page.',
  },
  note: {
    icon: 'document-text-outline',
    message: 'No notes yet. Add one from a contact’s page.',
  },
  visit: {
    icon: 'location-outline',
    message: 'No visits yet. Check in from a contact’s page.',
  },
};

export function ActivityFeedScreen(): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatter();
  const now = useNow();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const activities = usePagedQuery(listActivities, filter);
  const reviewCount = useDatabaseQuery(countActivitiesToReview).data ?? 0;

  const filterOptions = [
    { value: 'all', label: 'All' },
    { value: 'toReview', label: `To review (${reviewCount})` },
    { value: 'call', label: 'Calls' },
    { value: 'email', label: 'Emails' },
    { value: 'note', label: 'Notes' },
    { value: 'visit', label: 'Visits' },
  ] as const;

  function selectFilter(newFilter: FeedFilter): void {
    setFilter(newFilter);
    if (newFilter === 'toReview') {
      rematchPendingCalls(dependencies).catch(dependencies.reportError);
    }
  }

  return (
    <TabScreen title="Activity" hasOwnLayout>
      <PagedList
        query={activities}
        getRowKey={activity => activity.id}
        getGroupKey={activity =>
          formatCalendarDate(parseISO(activity.startedAt))
        }
        header={
          <Column gap="md">
            <PermissionNotice name="callLog" />
            <PermissionNotice name="notifications" />
            <DayTotalsCard />
            <FilterChips
              options={filterOptions}
              selectedValue={filter}
              onSelect={selectFilter}
            />
          </Column>
        }
        renderRow={(activity, { isFirst }) => (
          <Column gap="sm" style={styles.row}>
            {isFirst && (
              <SectionTitle title={formatDay(activity.startedAt, now)} />
            )}
            <FeedCard activity={activity} />
          </Column>
        )}
        emptyState={{
          ...EMPTY_STATES[filter],
          action: {
            label: 'Open contacts',
            icon: 'people-outline',
            onPress: () => navigation.navigate('Home', { screen: 'Contacts' }),
          },
        }}
      />
      <NewActivityButton />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
});
