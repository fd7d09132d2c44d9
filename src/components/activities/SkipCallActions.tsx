import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import type { LocalActivity } from '../../types/LocalActivity';
import {
  skipActivity,
  unskipActivity,
} from '../../usecases/activities/skipActivity';
import { excludeCall } from '../../usecases/calls/excludeNumber';
import { Row } from '../ui/Flex';
import { TextButton } from '../ui/TextButton';

export function SkipCallActions({
  call,
  onSkipped,
}: {
  call: LocalActivity;
  onSkipped: () => void;
}): ReactNode {
  const { id, phone } = call;
  const styles = useStyles();
  const dependencies = useDependencies();
  const { askConfirmation, showMessage } = useFeedback();
  const { formatPhone } = useFormatter();
  const crmName = useCrmName();

  const undoSkip = useAction(() => unskipActivity(dependencies, id));
  const skip = useAction(async () => {
    await skipActivity(dependencies, id);
    showMessage('This call won’t be logged.', {
      label: 'Undo',
      onPress: undoSkip.run,
    });
    onSkipped();
  });
  const exclude = useAction(async (excludedPhone: string) => {
    const isConfirmed = await askConfirmation({
      icon: 'ban-outline',
      title: 'Never log this number?',
      message: `Calls with ${formatPhone(excludedPhone)} will stay out of ${crmName}. You can undo this under More.`,
      confirmLabel: 'Never log',
    });
    if (isConfirmed) {
      await excludeCall(dependencies, id, excludedPhone);
      onSkipped();
    }
  });

  return (
    <Row gap="lg" style={styles.actions}>
      <TextButton label="Don’t log" color="textSecondary" onPress={skip.run} />
      {phone !== null && (
        <>
          <View style={styles.divider} />
          <TextButton
            label="Never log this number"
            color="textSecondary"
            onPress={() => exclude.run(phone)}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { justifyContent: 'space-evenly', marginBottom: -SPACING.sm },
  divider: { width: 1, height: SPACING.lg, backgroundColor: colors.border },
}));
