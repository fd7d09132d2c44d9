import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZE, SPACING } from '../../theme/tokens';
import { AdaptiveRow } from './AdaptiveRow';

/** A card's last row: a status and the action that it needs. */
export function CardFooter({
  children,
  action,
}: {
  children: ReactNode;
  action?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <AdaptiveRow trailing={action} style={styles.footer}>
      {children}
    </AdaptiveRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
