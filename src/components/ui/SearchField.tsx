import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  placeholder,
  query,
  onChangeQuery,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}

        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => onChangeQuery('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  input: { flex: 1, minHeight: SIZE.touchTarget, padding: SPACING.sm },
}));
