import { getFullName, type Contact } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { findCurrentContact } from '../../repositories/contactRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import type { LocalActivity } from '../../types/LocalActivity';
import { listCallCandidates } from '../../usecases/calls/listCallCandidates';
import { ContactPicker } from '../contacts/ContactPicker';
import { ContactRow } from '../contacts/ContactRow';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CardFooter } from '../ui/CardFooter';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { InlineButton } from '../ui/InlineButton';
import { RadioMark } from '../ui/RadioMark';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { getActivityBadge } from './activityAppearance';
import { AutoLogCountdown } from './AutoLogCountdown';
import { CallSummary } from './CallSummary';

// A large company's switchboard can match hundreds. The others are reached through Change.
const MAX_LISTED_CANDIDATE_COUNT = 8;

interface CallPartyCardProps {
  call: LocalActivity;
  contactId: string | null;
  onChangeContact: (contactId: string) => void;
  /** Shown beside "Choose contact" when the number matches nobody. */
  unknownNumberAction?: ReactNode;
}

function LogStatus({ call }: { call: LocalActivity }): ReactNode {
  if (call.autoLogAt) {
    return <AutoLogCountdown autoLogAt={call.autoLogAt} />;
  }
  return call.logState === 'pending' ? (
    <AppText variant="detailStrong" color="warning">
      Logs when you save
    </AppText>
  ) : (
    <Badge {...getActivityBadge(call)} />
  );
}

/** Shows who a call was with: the chosen contact, the contacts that share its number, or nobody. */
export function CallPartyCard({
  call,
  contactId,
  onChangeContact,
  unknownNumberAction,
}: CallPartyCardProps): ReactNode {
  const styles = useStyles();
  const crmName = useCrmName();
  const { formatPhone } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chosenContact = useDatabaseQuery(findCurrentContact, contactId).data;
  const candidates =
    useDatabaseQuery(listCallCandidates, call.phone).data ?? [];
  const phoneText = call.phone && formatPhone(call.phone);
  const changeButton = (
    <TextButton label="Change" onPress={() => setIsPickerOpen(true)} />
  );

  function renderContact(contact: Contact): ReactNode {
    return (
      <Row gap="md" style={styles.heading}>
        <Avatar name={getFullName(contact)} size="large" />
        <AdaptiveRow trailing={changeButton} style={styles.flexible}>
          <AppText variant="subtitle" numberOfLines={2}>
            {getFullName(contact)}
          </AppText>
          {contact.company ? (
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {contact.company}
            </AppText>
          ) : null}
          {phoneText ? (
            <AppText variant="detail" color="textMuted">
              {phoneText}
            </AppText>
          ) : null}
        </AdaptiveRow>
      </Row>
    );
  }

  function renderCandidates(): ReactNode {
    return (
      <Column role="radiogroup">
        <AdaptiveRow trailing={changeButton} style={styles.heading}>
          <AppText variant="subtitle">Who did you speak to?</AppText>
          <AppText variant="detail" color="textSecondary">
            {candidates.length > 1
              ? `${candidates.length} contacts share ${phoneText}`
              : phoneText}
          </AppText>
        </AdaptiveRow>
        {candidates.slice(0, MAX_LISTED_CANDIDATE_COUNT).map(candidate => {
          const isSelected = candidate.id === contactId;
          return (
            <Touchable
              key={candidate.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChangeContact(candidate.id)}
              style={[styles.candidate, isSelected && styles.selectedCandidate]}
            >
              <ContactRow
                contact={candidate}
                trailing={<RadioMark isSelected={isSelected} />}
              />
            </Touchable>
          );
        })}
      </Column>
    );
  }

  function renderUnknownNumber(): ReactNode {
    return (
      <Column gap="md" style={styles.heading}>
        <Row gap="md">
          <IconTile icon="help-outline" size={52} />
          <Column isFlexible>
            <AppText variant="subtitle">Unknown number</AppText>
            <AppText variant="detail" color="textMuted">
              {phoneText
                ? `${phoneText} isn’t in ${crmName}`
                : 'Your phone didn’t show the number'}
            </AppText>
          </Column>
        </Row>
        <Row gap="sm" style={styles.wrappingRow}>
          <InlineButton
            label="Choose contact"
            icon="search"
            onPress={() => setIsPickerOpen(true)}
          />
          {unknownNumberAction}
        </Row>
      </Column>
    );
  }

  function renderParty(): ReactNode {
    const isCandidateChosen = candidates
      .slice(0, MAX_LISTED_CANDIDATE_COUNT)
      .some(candidate => candidate.id === contactId);
    if (chosenContact && (call.contactId || !isCandidateChosen)) {
      return renderContact(chosenContact);
    }
    return candidates.length > 0 ? renderCandidates() : renderUnknownNumber();
  }

  return (
    <Card tone={getActivityBadge(call).tone}>
      {chosenContact !== undefined && renderParty()}
      <CardFooter>
        <Row gap="sm" style={styles.footer}>
          <CallSummary call={call} />
          <LogStatus call={call} />
        </Row>
      </CardFooter>
      {isPickerOpen && (
        <ContactPicker
          onSelect={({ id }) => onChangeContact(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  heading: { padding: SPACING.lg, paddingRight: SPACING.md },
  flexible: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
  candidate: {
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  selectedCandidate: { backgroundColor: tones.primary.tint },
}));
