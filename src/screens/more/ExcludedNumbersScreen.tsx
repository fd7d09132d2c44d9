import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ExcludedNumberCard } from '../../components/excludedNumbers/ExcludedNumberCard';
import { ExcludeNumberForm } from '../../components/excludedNumbers/ExcludeNumberForm';
import { useExcludedNumbers } from '../../components/excludedNumbers/useExcludedNumbers';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { useCrmName } from '../../hooks/useAccount';
import { SPACING } from '../../theme/tokens';

export function ExcludedNumbersScreen(): ReactNode {
  const phones = useExcludedNumbers();
  const crmName = useCrmName();
  return (
    <PushedScreen
      title="Never-logged numbers"
      hasOwnLayout
      footer={<ExcludeNumberForm />}
    >
      <FlatList
        data={phones}
        keyExtractor={phone => phone}
        renderItem={({ item }) => <ExcludedNumberCard phone={item} />}
        ListHeaderComponent={
          <AppText variant="label" color="textMuted">
            Calls with these numbers get no prompt and stay out of {crmName}. A
            number that isn’t in {crmName} is kept only on this phone.
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon="ban-outline"
            message="No numbers yet. Add family, friends or your doctor below."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
