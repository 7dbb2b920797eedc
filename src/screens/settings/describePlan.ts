import type { Access } from '../../domain/access';
import { formatLongDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import type { Billing } from '../../services/Billing';

function describeUsage({ mapCount, mapLimit }: Access): string | null {
  if (mapCount === null) {
    return null;
  }
  return mapLimit === null
    ? formatCount(mapCount, 'ecomap')
    : `${mapCount} of ${mapLimit} ecomaps`;
}

function describeTerm(
  { tier, readOnlyReason, deadline, expiresAt }: Access,
  storeName: Billing['storeName'],
): string {
  if (tier === 'none') {
    return 'read-only until you choose a plan';
  }
  if (readOnlyReason === 'reconnectNeeded') {
    return 'read-only until you go online to confirm your plan';
  }
  const endTime = tier === 'trial' ? deadline?.time : expiresAt;
  return endTime
    ? `until ${formatLongDate(endTime)}`
    : `renews through ${storeName}`;
}

/** Returns "4 of 10 ecomaps · until 11 February 2027". */
export function describePlan(
  access: Access,
  storeName: Billing['storeName'],
): string {
  return [describeUsage(access), describeTerm(access, storeName)]
    .filter(Boolean)
    .join(' · ');
}
