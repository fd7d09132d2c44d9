import type { CalendarEvent, LogState } from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  formatEventTimes,
  formatTimeRange,
} from '../../domain/formatting/formatEventTimes';
import { joinDetails } from '../../domain/formatting/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING, type ToneName } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconName } from '../../types/IconName';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

const UNSENT_INDICATORS: Partial<
  Record<LogState, { icon: IconName; label: string }>
> = {
  queued: { icon: 'cloud-upload-outline', label: 'Queued' },
  failed: { icon: 'alert-circle-outline', label: 'Not sent' },
};

const SHORT_TILE_HIT_SLOP = { top: SPACING.sm, bottom: SPACING.sm };

interface EventTileProps {
  event: CalendarEvent;
  now: Date;
  /** The number of lines of time and location that fit under the title. */
  detailLineCount: number;
  style: StyleProp<ViewStyle>;
}

function getTone(event: CalendarEvent, now: Date): ToneName {
  if (event.logState === 'failed') {
    return 'error';
  }
  if (event.isAllDay) {
    return 'info';
  }
  return new Date(event.end) < now ? 'neutral' : 'primary';
}

export function EventTile({
  event,
  now,
  detailLineCount,
  style,
}: EventTileProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const tone = getTone(event, now);
  const { accent, tint } = useAppTheme().tones[tone];
  const unsentIndicator = UNSENT_INDICATORS[event.logState];
  const details = compact([
    formatTimeRange(event, formatter, now),
    event.error ?? event.location,
  ]);
  const hasExtraLine = detailLineCount > details.length;
  const detailLines = hasExtraLine ? details : [joinDetails(details)];

  return (
    <Touchable
      aria-label={joinDetails([
        event.title,
        formatEventTimes(event, formatter, now),
        event.location,
        unsentIndicator?.label,
      ])}
      hitSlop={detailLineCount === 0 ? SHORT_TILE_HIT_SLOP : undefined}
      onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
      style={[styles.tile, style]}
    >
      {!event.isAllDay && (
        <View style={[styles.bar, { backgroundColor: accent }]} />
      )}
      <View
        style={[
          styles.content,
          detailLineCount === 0 && styles.centeredContent,
          { backgroundColor: tint },
        ]}
      >
        <Row gap="xs">
          {unsentIndicator && (
            <Icon name={unsentIndicator.icon} size={14} color={tone} />
          )}
          <AppText
            variant="detailStrong"
            color={tone}
            numberOfLines={hasExtraLine ? 2 : 1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.title}
          >
            {event.title}
          </AppText>
        </Row>
        {detailLines.slice(0, detailLineCount).map(line => (
          <AppText
            key={line}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {line}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The tint is translucent, and this background keeps the hour lines from showing through it.
  tile: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  bar: { width: SPACING.xs },
  content: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  centeredContent: { justifyContent: 'center' },
  title: { flexShrink: 1 },
}));
