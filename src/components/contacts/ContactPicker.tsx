import type { Contact } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Overlay } from '../ui/Overlay';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { TitleBar } from '../ui/TitleBar';
import { CONTACT_SEARCH_PLACEHOLDER, ContactList } from './ContactList';

interface ContactPickerProps {
  onSelect: (contact: Contact) => void;
  onClose: () => void;
}

// The query is state of the portal's content: props reach a portal one render late, which moves the caret.
function ContactPickerContent({
  onSelect,
  onClose,
}: ContactPickerProps): ReactNode {
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <Screen
      hasOwnLayout
      header={
        <>
          <TitleBar title="Choose contact" isModal onClose={onClose} />
          <View style={styles.search}>
            <SearchField
              placeholder={CONTACT_SEARCH_PLACEHOLDER}
              query={searchQuery}
              onChangeQuery={setSearchQuery}
            />
          </View>
        </>
      }
    >
      <ContactList
        filter={{ searchQuery, crmKind: 'all' }}
        onSelect={contact => {
          onClose();
          onSelect(contact);
        }}
      />
    </Screen>
  );
}

/** A full-screen search over all contacts and leads. It is open while it is mounted. */
export function ContactPicker(props: ContactPickerProps): ReactNode {
  return (
    <Overlay
      label="Choose contact"
      position="center"
      onDismiss={props.onClose}
      style={styles.overlay}
    >
      <ContactPickerContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
