import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { FormFieldProps } from '../../hooks/useFormField';
import { findCurrentContact } from '../../repositories/contactRepository';
import { SPACING } from '../../theme/tokens';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { ContactPicker } from './ContactPicker';
import { ContactRow } from './ContactRow';

interface ContactFieldProps extends FormFieldProps<string | null> {
  /** A required contact can be changed but not removed. */
  isRequired?: boolean;
}

/** A form's linked person, chosen with the contact picker. Pressing the person opens their page. */
export function ContactField({
  value: contactId,
  onChange,
  isRequired,
  error,
}: ContactFieldProps): ReactNode {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(findCurrentContact, contactId);
  // Undefined only while a linked person is loading.
  const contact = contactId === null || query.hasFailed ? null : query.data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label="Contact" isRequired={isRequired} error={error}>
      {contact && (
        <Card style={[styles.card, !isRequired && styles.removableCard]}>
          <AdaptiveRow
            trailing={
              <TextButton
                label="Change"
                onPress={() => setIsPickerOpen(true)}
              />
            }
            style={styles.person}
          >
            <Touchable
              onPress={() =>
                navigation.push('ContactDetail', { contactId: contact.id })
              }
            >
              <ContactRow contact={contact} details={contact.company} />
            </Touchable>
          </AdaptiveRow>
          {!isRequired && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              accessibilityLabel="Remove contact"
              onPress={() => onChange(null)}
            />
          )}
        </Card>
      )}
      {contact === null && (
        <Card>
          <ListRow
            icon="person-outline"
            title="Choose contact"
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      )}
      {isPickerOpen && (
        <ContactPicker
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  removableCard: { paddingRight: 0 },
  person: { flex: 1 },
});
