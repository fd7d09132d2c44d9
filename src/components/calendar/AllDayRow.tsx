import type { CalendarEvent } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZE, SPACING } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { EventTile } from './EventTile';
import { GutterLabel } from './GutterLabel';

/** The half tile shows that the row scrolls. */
const VISIBLE_TILE_COUNT = 2.5;

export function AllDayRow({
  events,
  now,
}: {
  events: CalendarEvent[];
  now: Date;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <GutterLabel text="All day" />
      <ScrollView style={styles.list} contentContainerStyle={styles.tiles}>
        {events.map(event => (
          <EventTile
            key={event.id}
            event={event}
            now={now}
            detailLineCount={0}
            style={styles.tile}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  list: {
    flex: 1,
    maxHeight:
      SPACING.sm + VISIBLE_TILE_COUNT * (SIZE.inlineButton + SPACING.xs),
  },
  tiles: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  tile: { height: SIZE.inlineButton },
}));
