import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ContentColor, TYPOGRAPHY } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ContentColor;
  variant?: keyof typeof TYPOGRAPHY;
  numberOfLines?: number;
}

export function IconText({
  icon,
  text,
  color = 'textMuted',
  variant = 'detailMedium',
  numberOfLines,
}: IconTextProps): ReactNode {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.shrinkable}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
