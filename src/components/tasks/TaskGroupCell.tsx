import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import type { GroupPosition } from '../ui/PagedList';
import { SectionTitle } from '../ui/Section';

/** One row's part of its group's card. The list is virtualized, so no view spans a whole group. */
export function TaskGroupCell({
  groupKey,
  isFirst,
  isLast,
  children,
}: GroupPosition & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {isFirst && groupKey !== '' && (
        <SectionTitle
          title={groupKey}
          color={groupKey === 'Overdue' ? 'error' : 'textMuted'}
        />
      )}
      <View
        style={[
          styles.cell,
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
        ]}
      >
        {!isFirst && <Divider bold style={styles.divider} />}
        {children}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  lastCell: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  divider: { marginLeft: SIZE.input },
}));
