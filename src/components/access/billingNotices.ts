import { isPlan } from '../../domain/access';
import { TIER_NAMES } from '../../domain/accessDescriptions';
import { formatLongDate } from '../../domain/dates';
import type { Entitlement, PlanId } from '../../domain/entitlement';
import { BillingError, type BillingErrorCode } from '../../services/Billing';

export type BillingRequest = PlanId | 'restore';

export interface BillingNotice {
  kind: 'success' | 'info' | 'error';
  title: string;
  message: string;
}

export function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

export function createTimeoutNotice(storeName: string): BillingNotice {
  return {
    kind: 'info',
    title: `Still waiting for ${storeName}`,
    message:
      'If it goes through, your plan starts by itself. You can also try again.',
  };
}

export function createErrorNotice(
  request: BillingRequest,
  errorCode: BillingErrorCode,
  storeName: string,
): BillingNotice {
  const isRestore = request === 'restore';
  switch (errorCode) {
    case 'cancelled':
      return {
        kind: 'info',
        title: isRestore ? 'Restore cancelled' : 'Purchase cancelled',
        message: 'Nothing has changed.',
      };
    case 'pending':
      return {
        kind: 'info',
        title: 'Waiting for approval',
        message: `Your plan starts by itself once ${storeName} confirms the payment.`,
      };
    case 'unreachable':
      return {
        kind: 'error',
        title: `${storeName} can't be reached`,
        message: 'Check your internet connection, then try again.',
      };
    case 'failed':
      return {
        kind: 'error',
        title: isRestore
          ? "Couldn't restore purchases"
          : "The purchase didn't go through",
        message: isRestore
          ? `Check that you are signed in to your ${storeName} account, then try again.`
          : `Check your ${storeName} payment details, then try again.`,
      };
  }
}

export function createRestoreNotice(
  { tier }: Entitlement,
  storeName: string,
): BillingNotice {
  return isPlan(tier)
    ? {
        kind: 'success',
        title: `${TIER_NAMES[tier]} restored`,
        message: 'Your plan is active on this device.',
      }
    : {
        kind: 'info',
        title: 'Nothing to restore',
        message: `This ${storeName} account has no active plan. If you subscribed with another account, sign in to that one and try again.`,
      };
}

/** Returns null if planId is active now. */
export function createPurchaseNotice(
  planId: PlanId,
  { tier, expiresAt }: Entitlement,
  storeName: string,
): BillingNotice | null {
  if (tier === planId) {
    return null;
  }
  if (tier !== 'unlimited') {
    return createErrorNotice(planId, 'pending', storeName);
  }
  return {
    kind: 'success',
    title: expiresAt
      ? `Standard starts on ${formatLongDate(expiresAt)}`
      : 'Standard starts at your next renewal',
    message: 'You keep Unlimited until then.',
  };
}
