import { sortBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { CopiedEvent } from '../../../src/services/PhoneCalendar';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelCheckbox, PanelSection } from './controls';

function describeEntry({ title, isAllDay, start, end }: CopiedEvent): string {
  const timeFormat = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const timeText = isAllDay
    ? `${uniq([start, end]).join(' to ')}, all day`
    : timeFormat.formatRange(new Date(start), new Date(end));
  return `${title} (${timeText})`;
}

export function PhoneCalendarSection({
  device: { phoneCalendar },
}: PreviewEnvironment): ReactNode {
  const { entries, hasCalendarAccount } = useStore(phoneCalendar.store);
  return (
    <PanelSection title="Phone calendar">
      <PanelCheckbox
        label="Has a calendar account"
        isChecked={hasCalendarAccount}
        onChange={isChecked =>
          phoneCalendar.store.setState({ hasCalendarAccount: isChecked })
        }
      />
      {entries.length === 0 && <p className="hint">No copied events</p>}
      <ul>
        {sortBy(entries, ['start']).map(entry => (
          <li key={entry.deviceEventId}>{describeEntry(entry)}</li>
        ))}
      </ul>
    </PanelSection>
  );
}
