import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { SectionTitle } from './Section';
import { Touchable } from './Touchable';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactNode {
  return (
    <Overlay label={title} position="bottom" onDismiss={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionTitle title={title} />
        {actions.map(({ icon, label, description, onPress }, index) => (
          <Touchable
            key={index}
            style={styles.action}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <IconTile icon={icon} tone="primary" size={44} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{label}</AppText>
              {description ? (
                <AppText variant="detail" color="textMuted">
                  {description}
                </AppText>
              ) : null}
            </Column>
          </Touchable>
        ))}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
