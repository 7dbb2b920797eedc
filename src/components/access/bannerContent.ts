import {
  OFFLINE_DAY_COUNT,
  STANDARD_MAP_LIMIT,
  type Access,
} from '../../domain/access';
import { formatDeadline } from '../../domain/accessDescriptions';
import { formatCount } from '../../domain/text';

export interface BannerContent {
  title: string;
  message: string;
  action: 'seePlans' | 'reconnect' | null;
}

function getWarningContent(
  { tier, deadline }: Access,
  isStoreUnreachable: boolean,
): BannerContent | null {
  if (!deadline?.isNear) {
    return null;
  }
  if (tier === 'trial') {
    return {
      title: `Trial ends ${formatDeadline(deadline)}`,
      message: 'Choose a plan to keep editing.',
      action: 'seePlans',
    };
  }
  // While the store answers, each verification moves the deadline away.
  return isStoreUnreachable
    ? {
        title: `Go online by ${formatDeadline(deadline)}`,
        message: 'Confirm your plan to keep editing.',
        action: 'reconnect',
      }
    : null;
}

/** Returns why the maps are read-only, or that they soon will be, or null. */
export function getBannerContent(
  access: Access,
  isStoreUnreachable: boolean,
): BannerContent | null {
  switch (access.readOnlyReason) {
    case 'trialEnded':
      return {
        title: 'Read-only: your trial has ended',
        message: 'You can still view and export. Choose a plan to edit.',
        action: 'seePlans',
      };
    case 'planLapsed':
      return {
        title: 'Read-only: your plan has ended',
        message: 'You can still view and export. Renew to edit.',
        action: 'seePlans',
      };
    case 'overLimit':
      return {
        title: `Read-only: over ${STANDARD_MAP_LIMIT} ecomaps`,
        message: `To edit, delete ${formatCount(
          access.excessMapCount,
          'ecomap',
        )} or choose Unlimited.`,
        action: 'seePlans',
      };
    case 'reconnectNeeded':
      return isStoreUnreachable
        ? {
            title: 'Read-only: reconnect to edit',
            message: `Go online to confirm your plan. It has been over ${OFFLINE_DAY_COUNT} days.`,
            action: 'reconnect',
          }
        : {
            title: 'Confirming your plan…',
            message: 'You can edit again in a moment.',
            action: null,
          };
    case null:
      return getWarningContent(access, isStoreUnreachable);
  }
}
