import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { FloatingButton } from '../ui/FloatingButton';

export function NewActivityButton(): ReactNode {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions: SheetAction[] = [
    {
      icon: 'scan-outline',
      label: 'Scan card',
      description: 'Turn a business card into a lead',
      onPress: () => navigation.navigate('ScanCard'),
    },
    {
      icon: 'person-add-outline',
      label: 'New lead',
      description: 'Type in someone you met',
      onPress: () => navigation.navigate('NewLead', {}),
    },
    {
      icon: 'mic-outline',
      label: 'Dictate note',
      description: 'Say it while it’s fresh',
      onPress: () => navigation.navigate('DictateNote', {}),
    },
    {
      icon: 'mail-outline',
      label: 'Compose email',
      description: 'Send it from your mail app and log it',
      onPress: () => navigation.navigate('ComposeEmail', {}),
    },
  ];
  return (
    <>
      <FloatingButton
        accessibilityLabel="Add"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Add"
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
