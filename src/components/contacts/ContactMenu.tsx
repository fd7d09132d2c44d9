import { getFullName, type Contact } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme/tokens';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

export function ContactMenu({ contact }: { contact: Contact }): ReactNode {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const contactId = contact.id;
  const actions: SheetAction[] = [
    {
      icon: 'create-outline',
      label: 'Edit',
      onPress: () => navigation.navigate('EditContact', { contactId }),
    },
    {
      icon: 'call-outline',
      label: 'Log a call',
      onPress: () => navigation.navigate('LogCall', { contactId }),
    },
  ];
  return (
    <View style={styles.menu}>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={getFullName(contact)}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -SPACING.md },
});
