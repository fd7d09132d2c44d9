import type { ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { parseSearchTerms } from '../../domain/contactSearch';
import { joinDetails } from '../../domain/formatText';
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

function buildSearchText(entry: AddressBookEntry): string {
  const numbers = entry.phones.map(({ number }) => number.replace(/\D/g, ''));
  const words = parseSearchTerms(
    [getEntryName(entry), entry.company, ...numbers].join(' '),
  );
  // The search term for an initial begins with a space.
  return ` ${words.join(' ')}`;
}

export function AddressBookPicker({
  entries,
  onSelect,
  onClose,
}: AddressBookPickerProps): ReactNode {
  const searchTexts = entries.map(buildSearchText);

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
