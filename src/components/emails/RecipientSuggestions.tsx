import { getFullName } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RecipientInput } from '../../domain/activities/emailForm.schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  listRecipientSuggestions,
  type RecipientSuggestion,
} from '../../repositories/recipientRepository';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column } from '../ui/Flex';
import { RowGroup } from '../ui/RowGroup';
import { Touchable } from '../ui/Touchable';

const MAX_SUGGESTION_COUNT = 4;

export function RecipientSuggestions({
  input: { addresses, text },
  onSelect,
}: {
  input: RecipientInput;
  onSelect: (suggestion: RecipientSuggestion) => void;
}): ReactNode {
  const { data: matches = [] } = useDatabaseQuery(
    listRecipientSuggestions,
    text,
    MAX_SUGGESTION_COUNT + addresses.length,
  );
  const suggestions = matches
    .filter(({ address }) => !addresses.includes(address))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <RowGroup>
      {suggestions.map(({ address, contact }) => (
        <Touchable
          key={`${contact.id} ${address}`}
          onPress={() => onSelect({ address, contact })}
          style={styles.suggestion}
        >
          <Avatar name={getFullName(contact)} size="small" />
          <Column isFlexible>
            <AppText variant="labelStrong" numberOfLines={1}>
              {getFullName(contact)}
            </AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {address}
            </AppText>
          </Column>
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
