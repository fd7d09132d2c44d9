import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CardScan } from '../../repositories/cardScanRepository';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { CardImage } from './CardImage';

export function ScannedCardSummary({
  scan,
  onRetake,
}: {
  scan: CardScan;
  onRetake: () => void;
}): ReactNode {
  const hasValues = Object.values(scan.formValues).some(Boolean);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <CardImage imagePath={scan.imagePath} width={88} />
        <Column gap="xxs" isFlexible>
          <AppText variant="labelStrong">
            {hasValues ? 'Filled in from the card' : 'Card photo attached'}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {hasValues ? 'Check before you save.' : 'Type the details below.'}
          </AppText>
        </Column>
        <IconButton
          icon="camera-outline"
          color="primary"
          accessibilityLabel="Retake"
          onPress={onRetake}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
});
