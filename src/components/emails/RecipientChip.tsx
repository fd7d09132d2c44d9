import { getFullName } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { findEmailContact } from '../../usecases/emails/findEmailContact';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function RecipientChip({
  address,
  onRemove,
}: {
  address: string;
  onRemove: () => void;
}): ReactNode {
  const styles = useStyles();
  const contact = useDatabaseQuery(findEmailContact, [address], null).data;
  return (
    <Touchable
      aria-label={`Remove ${address}`}
      hitSlop={(SIZE.touchTarget - SIZE.inlineButton) / 2}
      onPress={onRemove}
      style={styles.chip}
    >
      <Avatar name={contact ? getFullName(contact) : address} size="small" />
      <AppText
        variant="labelMedium"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.address}
      >
        {address}
      </AppText>
      <Icon name="close" size={16} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    minHeight: SIZE.inlineButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  address: { flexShrink: 1 },
}));
