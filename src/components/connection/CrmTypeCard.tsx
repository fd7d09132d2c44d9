import type { CrmType } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { RadioMark } from '../ui/RadioMark';
import { Touchable } from '../ui/Touchable';
import { CRM_APPEARANCE } from './crmAppearance';

interface CrmTypeCardProps {
  crmType: CrmType;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  /** The type's options, shown while it is selected. */
  children?: ReactNode;
}

export function CrmTypeCard({
  crmType,
  isSelected,
  isDisabled,
  onSelect,
  children,
}: CrmTypeCardProps): ReactNode {
  const { title, description, icon } = CRM_APPEARANCE[crmType];
  return (
    <Card isSelected={isSelected}>
      <Touchable
        role="radio"
        aria-label={title}
        accessibilityHint={description}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onSelect}
        style={styles.choice}
      >
        <IconTile
          icon={icon}
          tone={isSelected ? 'primary' : 'neutral'}
          size={48}
        />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        </Column>
        <RadioMark isSelected={isSelected} />
      </Touchable>
      {isSelected && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
});
