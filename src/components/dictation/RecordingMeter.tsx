import { differenceInSeconds } from 'date-fns';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Dictation } from '../../usecases/notes/createDictation';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';

const SAMPLE_INTERVAL_MS = 100;
const SILENT_LEVELS = Array.from({ length: 25 }, () => 0);
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

/** The time since it was mounted, and the most recent input levels as bars. */
export function RecordingMeter({
  dictation,
}: {
  dictation: Dictation;
}): ReactNode {
  const styles = useStyles();
  const { clock } = useDependencies();
  const [startedAt] = useState(clock.getNow);
  const [levels, setLevels] = useState(SILENT_LEVELS);
  useEffect(
    () =>
      clock.setTimeout(
        () => setLevels([...levels.slice(1), dictation.store.getState().level]),
        SAMPLE_INTERVAL_MS,
      ),
    [clock, dictation, levels],
  );

  const elapsedSec = differenceInSeconds(clock.getNow(), startedAt);
  const secondsText = String(elapsedSec % 60).padStart(2, '0');
  return (
    <>
      <Row gap="sm">
        <View style={styles.dot} />
        <AppText variant="labelStrong" color="error" style={styles.time}>
          Recording {Math.floor(elapsedSec / 60)}:{secondsText}
        </AppText>
      </Row>
      <Row gap="xs" aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
            ]}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: tones.error.accent,
  },
  time: { fontVariant: ['tabular-nums'] },
  bars: { height: MAX_BAR_HEIGHT },
  bar: {
    width: 3,
    borderRadius: RADIUS.full,
    backgroundColor: tones.primary.accent,
  },
}));
