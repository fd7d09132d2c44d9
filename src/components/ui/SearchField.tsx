import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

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
  const { colors } = useAppTheme();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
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
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    padding: 0,
    color: colors.text,
  },
}));
