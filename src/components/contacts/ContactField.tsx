import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findCurrentContact } from '../../repositories/contactRepository';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';
import { ContactPicker } from './ContactPicker';
import { ContactRow } from './ContactRow';

interface ContactFieldProps {
  contactId: string | null;
  onChange: (contactId: string | null) => void;
  /** A required contact can be changed but not removed. */
  isRequired?: boolean;
  error?: string;
}

/** A form's linked person, chosen with the contact picker. */
export function ContactField({
  contactId,
  onChange,
  isRequired,
  error,
}: ContactFieldProps): ReactNode {
  const contact = useDatabaseQuery(findCurrentContact, contactId).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label="Contact" isRequired={isRequired} error={error}>
      {contact ? (
        <Card style={[styles.card, !isRequired && styles.removableCard]}>
          <ContactRow
            contact={contact}
            trailing={
              <Row>
                <TextButton
                  label="Change"
                  onPress={() => setIsPickerOpen(true)}
                />
                {!isRequired && (
                  <IconButton
                    icon="close"
                    color="textMuted"
                    accessibilityLabel="Remove contact"
                    onPress={() => onChange(null)}
                  />
                )}
              </Row>
            }
          />
        </Card>
      ) : (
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
  card: { paddingHorizontal: SPACING.lg },
  removableCard: { paddingRight: 0 },
});
