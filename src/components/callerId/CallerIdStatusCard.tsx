import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import type { CallerIdStatus } from '../../hooks/useCallerIdStatus';
import { useFormatter } from '../../hooks/useFormatter';
import type { ToneName } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';

interface CallerIdStatusCardProps {
  status: CallerIdStatus;
  entryCount: number;
  errorCode: string | null;
}

interface StatusContent {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
}

export function CallerIdStatusCard({
  status,
  entryCount,
  errorCode,
}: CallerIdStatusCardProps): ReactNode {
  const crmName = useCrmName();
  const formatter = useFormatter();
  const contentByStatus: Record<CallerIdStatus, StatusContent> = {
    on: {
      icon: 'checkmark-circle',
      tone: 'success',
      title: `${formatter.formatNumber(entryCount)} ${entryCount === 1 ? 'number' : 'numbers'} ready`,
      detail: `Updated from ${crmName} after each sync.`,
    },
    off: {
      icon: 'eye-off-outline',
      tone: 'neutral',
      title: 'Caller ID is off',
      detail: `Incoming calls show no names from ${crmName}.`,
    },
    updating: {
      icon: 'sync-outline',
      tone: 'primary',
      title: 'Updating names',
      detail: `Copying numbers from ${crmName}.`,
    },
    needsSetup: {
      icon: 'settings-outline',
      tone: 'warning',
      title: 'Allow it in Settings',
      detail: 'Your iPhone shows names only after you turn on Afterdial there.',
    },
    failed: {
      icon: 'alert-circle',
      tone: 'error',
      title: 'Names weren’t updated',
      detail: `Your phone reported error ${errorCode}. Afterdial tries again after each sync. If it keeps happening, restart your phone.`,
    },
  };
  const { icon, tone, title, detail } = contentByStatus[status];
  return (
    <Card tone={tone} isPadded>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={44} />
        <Column isFlexible gap="xxs">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
