import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { Column } from '../ui/Flex';

/** The area for form fields at the bottom of a CrmTypeCard. */
export function CrmTypeFields({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.fields}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: {
    padding: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
