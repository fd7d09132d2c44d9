import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityActions } from '../../components/activities/ActivityActions';
import { getKindTitle } from '../../components/activities/activityAppearance';
import { ActivityDeliveryCard } from '../../components/activities/ActivityDeliveryCard';
import { ActivityDetails } from '../../components/activities/ActivityDetails';
import { ContactRow } from '../../components/contacts/ContactRow';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { Section } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { findActivity } from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { deleteActivity } from '../../usecases/activities/deleteActivity';

export function ActivityDetailScreen({
  navigation,
  route,
}: ScreenProps<'ActivityDetail'>): ReactNode {
  const { activityId } = route.params;
  const dependencies = useDependencies();
  const { askConfirmation } = useFeedback();
  const crmName = useCrmName();
  const query = useDatabaseQuery(findActivity, activityId);
  const activity = query.data;
  const contact = useDatabaseQuery(
    findContact,
    activity?.contactId ?? null,
  ).data;

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: 'Delete this activity?',
      message: `It won’t be logged to ${crmName}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteActivity(dependencies, activityId);
      navigation.goBack();
    }
  });

  if (!activity) {
    return (
      <RecordPlaceholder
        title="Activity"
        query={query}
        missingMessage="This activity was deleted."
      />
    );
  }
  return (
    <PushedScreen
      title={getKindTitle(activity)}
      action={
        activity.crmId === null && (
          <TextButton label="Delete" color="error" onPress={remove.run} />
        )
      }
      footer={<ActivityActions activity={activity} contact={contact ?? null} />}
    >
      <ActivityDeliveryCard activity={activity} />
      {contact && (
        <Card>
          <Touchable
            onPress={() =>
              navigation.navigate('ContactDetail', { contactId: contact.id })
            }
            style={styles.contact}
          >
            <ContactRow
              contact={contact}
              trailing={
                <Icon name="chevron-forward" size={16} color="textMuted" />
              }
            />
          </Touchable>
        </Card>
      )}
      <ActivityDetails activity={activity} />
      {activity.body ? (
        <Section title={activity.kind === 'email' ? 'Message' : 'Note'}>
          <Card isPadded>
            <AppText selectable>{activity.body}</AppText>
          </Card>
        </Section>
      ) : null}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  contact: { paddingHorizontal: SPACING.lg },
});
