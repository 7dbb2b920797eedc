import {
  isPlan,
  OFFLINE_DAY_COUNT,
  STANDARD_MAP_LIMIT,
  type Access,
  type PaywallReason,
} from '../../domain/access';
import { TIER_NAMES } from '../../domain/accessDescriptions';
import type { PlanId } from '../../domain/entitlement';
import { formatCount } from '../../domain/text';
import { TRIAL_DAY_COUNT } from '../../domain/trial';

interface Heading {
  title: string;
  message: string;
}

const ALWAYS_OPEN_MESSAGE = 'You can always open and export your ecomaps.';

export const PLAN_FEATURES: Record<PlanId, string[]> = {
  standard: [
    `Up to ${STANDARD_MAP_LIMIT} ecomaps`,
    'Dated reviews and comparisons',
    'PDF, PNG and SVG export',
    'Sync with your cloud drive',
  ],
  unlimited: [
    'Unlimited ecomaps',
    'Everything in Standard',
    'Premium templates',
    'Import .ecomap files',
  ],
};

/** A restore can resolve openingReason while the Paywall is open. */
function getCurrentReason(
  access: Access,
  openingReason: PaywallReason | undefined,
): PaywallReason | null {
  const needsUnlimited =
    openingReason === 'import' || openingReason === 'premiumTemplate';
  if (needsUnlimited && access.tier !== 'unlimited') {
    return openingReason;
  }
  const isFull = openingReason === 'limitReached' && !access.canCreate;
  return access.readOnlyReason ?? (isFull ? 'limitReached' : null);
}

export function getHeading(
  access: Access,
  openingReason: PaywallReason | undefined,
): Heading {
  switch (getCurrentReason(access, openingReason)) {
    case 'trialEnded':
      return {
        title: 'Your free trial has ended',
        message: `Choose a plan to create and edit. ${ALWAYS_OPEN_MESSAGE}`,
      };
    case 'planLapsed':
      return {
        title: 'Your plan has ended',
        message: `Renew to create and edit. ${ALWAYS_OPEN_MESSAGE}`,
      };
    case 'limitReached':
      return {
        title: `You've reached ${STANDARD_MAP_LIMIT} ecomaps`,
        message:
          'That is the most on Standard. Choose Unlimited, or delete an ecomap to make room.',
      };
    case 'overLimit':
      return {
        title: "You're over the Standard limit",
        message: `To edit again, choose Unlimited or delete ${formatCount(
          access.excessMapCount,
          'ecomap',
        )}. ${ALWAYS_OPEN_MESSAGE}`,
      };
    case 'reconnectNeeded':
      return {
        title: 'Reconnect to confirm your plan',
        message: `Your plan was last confirmed over ${OFFLINE_DAY_COUNT} days ago. Go online to edit again; you don't need to buy anything.`,
      };
    case 'import':
      return {
        title: 'Import comes with Unlimited',
        message: 'Bring in .ecomap files from colleagues or another device.',
      };
    case 'premiumTemplate':
      return {
        title: 'Premium templates come with Unlimited',
        message:
          'Start with the systems that matter in your field of practice.',
      };
    case null:
      return {
        title: isPlan(access.tier)
          ? `You're on ${TIER_NAMES[access.tier]}`
          : 'Keep mapping with your clients',
        message: ALWAYS_OPEN_MESSAGE,
      };
  }
}

/** Returns what the user should know before choosing planId, or null. */
export function getPlanCaveat(access: Access, planId: PlanId): string | null {
  if (planId === 'unlimited' || access.tier === 'standard') {
    return null;
  }
  const sentences = [];
  if (access.tier === 'unlimited') {
    sentences.push('Starts at your next renewal.');
  }
  if (access.excessMapCount > 0) {
    sentences.push(
      `You have ${access.mapCount} ecomaps. On Standard they are read-only until you delete ${access.excessMapCount}.`,
    );
  }
  return sentences.join(' ') || null;
}

export function getRenewalTerms(access: Access, storeName: string): string {
  const renewal = `Payment is taken from your ${storeName} account. A plan renews automatically at the price shown, unless you cancel at least 24 hours before it renews.`;
  return access.tier === 'trial'
    ? `The ${TRIAL_DAY_COUNT}-day trial never charges you. After it, ecomaps are read-only without a plan. A plan starts at once and replaces the trial. ${renewal}`
    : renewal;
}
