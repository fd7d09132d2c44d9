import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { RecordNoticeBar } from '../sync/RecordNoticeBar';
import { SyncBanner } from '../sync/SyncBanner';
import { useSyncSummary } from '../sync/useSyncSummary';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { Screen, type ScreenLayoutProps } from '../ui/Screen';

interface TabHeaderProps {
  title: string;
  /** Outlined icon buttons beside the title. */
  actions?: ReactNode;
  /** Shown under the title, such as a search field. */
  toolbar?: ReactNode;
}

function TabHeader({ title, actions, toolbar }: TabHeaderProps): ReactNode {
  const summary = useSyncSummary();
  return (
    <>
      <View style={styles.header}>
        <Row gap="sm">
          <Column gap="xxs" isFlexible>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {summary.tone === 'neutral' && (
              <IconText
                icon="cloud-done-outline"
                variant="caption"
                text={summary.text}
              />
            )}
          </Column>
          {actions}
        </Row>
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <RecordNoticeBar />
      </View>
      {summary.tone !== 'neutral' && <SyncBanner alert={summary} />}
    </>
  );
}

/** A tab's screen: its title, the sync status and its content. */
export function TabScreen({
  title,
  actions,
  toolbar,
  ...layoutProps
}: TabHeaderProps & Omit<ScreenLayoutProps, 'header' | 'footer'>): ReactNode {
  return (
    <Screen
      {...layoutProps}
      header={<TabHeader title={title} actions={actions} toolbar={toolbar} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  toolbar: { marginTop: SPACING.md },
});
