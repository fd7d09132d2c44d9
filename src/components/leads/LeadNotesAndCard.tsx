import type { Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findContactCardScan } from '../../repositories/cardScanRepository';
import { CardImage } from '../cardScans/CardImage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Section } from '../ui/Section';

/** The sections of a person's page for the notes and the card photo that came with the lead. */
export function LeadNotesAndCard({ contact }: { contact: Contact }): ReactNode {
  const scan = useDatabaseQuery(findContactCardScan, contact.id).data;
  return (
    <>
      {contact.notes ? (
        <Section title="Notes">
          <Card isPadded>
            <AppText selectable>{contact.notes}</AppText>
          </Card>
        </Section>
      ) : null}
      {scan && (
        <Section title="Business card">
          <CardImage imagePath={scan.imagePath} width="100%" />
          {scan.mediaPath === null && (
            <IconText
              icon="phone-portrait-outline"
              text={
                scan.nextAttemptAt
                  ? 'On this phone until it can be uploaded'
                  : 'Couldn’t be uploaded, so it stays on this phone'
              }
            />
          )}
        </Section>
      )}
    </>
  );
}
