import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import {
  dismissNotice,
  findOldestOpenNotice,
} from '../../repositories/noticeRepository';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

/** Tells the user, until they dismiss it, that one of their changes was not applied. */
export function RecordNoticeBar(): ReactNode {
  const { database } = useDependencies();
  const notice = useDatabaseQuery(findOldestOpenNotice).data;
  const dismiss = useAction((recordId: string) =>
    dismissNotice(database, recordId),
  );
  if (!notice) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        text={notice.message}
        action={{ label: 'OK', onPress: () => dismiss.run(notice.recordId) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
});
