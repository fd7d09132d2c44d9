import type { Contact } from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import { getCoordinates } from '../../domain/visits/geography';
import {
  getCheckInWarning,
  type CheckInWarning,
} from '../../domain/visits/getCheckInWarning';
import { getSiteName } from '../../domain/visits/getSiteName';
import { useCrmName } from '../../hooks/useAccount';
import { useAction, type Action } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { findOpenVisit } from '../../repositories/visitRepository';
import { ensurePermission } from '../../usecases/permissions/ensurePermission';
import { checkIn } from '../../usecases/visits/checkIn';
import { hasRecentVisitChange } from '../../usecases/visits/hasRecentVisitChange';
import { PERMISSION_DESCRIPTIONS } from '../permissions/permissionDescriptions';

/** Checks in at once when the user is at the contact's site. Otherwise it states the reason and asks. */
export function useCheckIn(): Action<[contact: Contact]> {
  const dependencies = useDependencies();
  const { askConfirmation, showMessage } = useFeedback();
  const crmName = useCrmName();
  const { formatDistance } = useFormatter();
  const openSettings = useAction(() =>
    dependencies.permissions.openSystemSettings(),
  );

  function describeWarning(warning: CheckInWarning, siteName: string): string {
    switch (warning.reason) {
      case 'noFix':
        return 'Your phone can’t find your location, so the visit will be logged without it.';
      case 'noSiteCoordinates':
        return `${crmName} has no map position for ${siteName}, so we can’t tell how close you are.`;
      case 'poorFix':
        return `Your location is only accurate to ${formatDistance(warning.accuracyM)}, so we can’t tell how close you are.`;
      case 'tooFar':
        return `You’re ${formatDistance(warning.distanceM)} from ${siteName}.`;
    }
  }

  return useAction(async contact => {
    if (await hasRecentVisitChange(dependencies)) {
      return;
    }
    if (!(await ensurePermission(dependencies, 'location'))) {
      return showMessage(PERMISSION_DESCRIPTIONS.location.offMessage, {
        label: 'Open settings',
        onPress: openSettings.run,
      });
    }

    const fix = await dependencies.geolocation.getCurrentFix();
    const warning = getCheckInWarning(fix, getCoordinates(contact));
    const openVisit = await findOpenVisit(dependencies.database);
    const reasons = compact([
      warning && describeWarning(warning, getSiteName(contact)),
      openVisit &&
        `You’re still checked in at ${openVisit.siteName ?? 'another site'}. Checking in here ends that visit.`,
    ]);
    const isConfirmed =
      reasons.length === 0 ||
      (await askConfirmation({
        icon: 'location-outline',
        title: 'Check in anyway?',
        message: reasons.join('\n\n'),
        confirmLabel: 'Check in',
      }));
    if (isConfirmed) {
      await checkIn(dependencies, contact.id, fix);
    }
  });
}
