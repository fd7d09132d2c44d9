import { getFullName, type Contact } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { listLinkedRecords } from '../../repositories/contactRepository';
import { discardLead } from '../../usecases/contacts/discardLead';
import { ContactPicker } from '../contacts/ContactPicker';

interface LeadDiscard {
  /** Has the user choose a replacement when the lead has activities, tasks or events. */
  startDiscard: () => void;
  replaceLead: (replacement: Contact) => void;
  replacementPicker: ReactNode;
}

/** The confirmations and the contact picker for discarding a lead that the CRM has refused. */
export function useLeadDiscard(leadId: string): LeadDiscard {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const crmName = useCrmName();
  const { askConfirmation } = useFeedback();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const replace = useAction(async (replacement: Contact) => {
    const isConfirmed = await askConfirmation({
      title: `Move to ${getFullName(replacement)}?`,
      message:
        'This lead is discarded. Its notes, activities, tasks and events move to them.',
      confirmLabel: 'Move',
    });
    if (isConfirmed) {
      await discardLead(dependencies, leadId, replacement.id);
    }
  });

  const discard = useAction(async () => {
    if ((await listLinkedRecords(dependencies.database, leadId)).length > 0) {
      setIsPickerOpen(
        await askConfirmation({
          title: 'Discard this lead?',
          message: 'First choose who gets its activities, tasks and events.',
          confirmLabel: 'Choose contact',
        }),
      );
      return;
    }
    const isConfirmed = await askConfirmation({
      title: 'Discard this lead?',
      message: `It isn’t in ${crmName}, so its details will be lost.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardLead(dependencies, leadId, null);
      navigation.goBack();
    }
  });

  return {
    startDiscard: discard.run,
    replaceLead: replace.run,
    replacementPicker: isPickerOpen && (
      <ContactPicker
        onSelect={replace.run}
        onClose={() => setIsPickerOpen(false)}
      />
    ),
  };
}
