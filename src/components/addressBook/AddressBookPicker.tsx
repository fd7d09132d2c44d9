import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { parseSearchTerms } from '../../domain/contactSearch';
import { joinDetails } from '../../domain/createFormatter';
import { SPACING } from '../../theme/tokens';
import type { AddressBookEntry } from '../../types/AddressBookEntry';
import { getEntryName } from '../../usecases/addressBook/listPersonalEntries';
import { CONTACT_SEARCH_PLACEHOLDER } from '../contacts/ContactList';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { SearchOverlay } from '../ui/SearchOverlay';
import { Column, Row } from '../ui/Stack';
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

function EntryRow({ entry }: { entry: AddressBookEntry }): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Avatar name={getEntryName(entry)} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {getEntryName(entry)}
        </AppText>
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {joinDetails([
            entry.phones[0]?.number ?? entry.emails[0],
            entry.company,
          ])}
        </AppText>
      </Column>
    </Row>
  );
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
            <EntryRow entry={item} />
          </Touchable>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            message="Nobody found in your phone’s contacts. Close this to type the details."
          />
        }
        keyboardShouldPersistTaps="handled"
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
    paddingBottom: SPACING.xxxl,
  },
  row: { paddingVertical: SPACING.md },
});
