import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZE, SPACING } from '../../theme/tokens';
import { Row } from './Stack';

/** A card's last row, with one child at each end. */
export function CardFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.footer}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    minHeight: SIZE.target,
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
