import type { ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import {
  buildSearchText,
  parseSearchTerms,
} from '../../domain/contacts/contactSearch';
import { joinDetails } from '../../domain/formatting/formatText';
import { SPACING } from '../../theme/tokens';
import type { AddressBookEntry } from '../../types/AddressBookEntry';
import { getEntryName } from '../../usecases/addressBook/listPersonalEntries';
import { CONTACT_SEARCH_PLACEHOLDER } from '../contacts/ContactList';
import { PersonDivider, PersonRow } from '../contacts/PersonRow';
import { EmptyState } from '../ui/EmptyState';
import { SearchOverlay } from '../ui/SearchOverlay';
import { Touchable } from '../ui/Touchable';

interface AddressBookPickerProps {
  entries: AddressBookEntry[];
  onSelect: (entry: AddressBookEntry) => void;
  onClose: () => void;
}

export function AddressBookPicker({
  entries,
  onSelect,
  onClose,
}: AddressBookPickerProps): ReactNode {
  const searchTexts = entries.map(entry =>
    buildSearchText({
      ...entry,
      phones: entry.phones.map(({ number }) => ({ e164: null, text: number })),
    }),
  );

  function renderResults(searchQuery: string): ReactNode {
    const terms = parseSearchTerms(searchQuery);
    return (
      <FlatList
        data={entries.filter((_, index) =>
          terms.every(term => searchTexts[index]?.includes(term)),
        )}
        renderItem={({ item }) => (
          <Touchable onPress={() => onSelect(item)}>
            <PersonRow
              name={getEntryName(item)}
              details={joinDetails([
                item.phones[0]?.number ?? item.emails[0],
                item.company,
              ])}
            />
          </Touchable>
        )}
        ItemSeparatorComponent={PersonDivider}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            message="Nobody found in your phone’s contacts."
            action={{ label: 'Type details', onPress: onClose }}
          />
        }
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <SearchOverlay
      title="Phone contacts"
      placeholder={CONTACT_SEARCH_PLACEHOLDER}
      renderResults={renderResults}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
