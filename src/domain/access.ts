import type { Entitlement, PlanId, Tier } from './entitlement';
import { DAY_MS, getTrialRemainingMs, type Trial } from './trial';

export const STANDARD_MAP_LIMIT = 10;
export const OFFLINE_DAY_COUNT = 7;
const WARNING_DAY_COUNT = 2;

export interface EntitlementCache {
  /** The store's last answer, or null before the first one. */
  entitlement: Entitlement | null;
  trial: Trial;
  hasSubscribed: boolean;
}

export interface MapCounts {
  /** Every file in the library, including conflict copies and those on an unavailable drive. */
  totalCount: number;
  conflictCopyCount: number;
  /** False after a failed listing, when the library may hold more files. */
  isComplete: boolean;
}

export type ReadOnlyReason =
  | 'trialEnded'
  | 'planLapsed'
  | 'overLimit'
  | 'reconnectNeeded';

/** Editing stops at `time` unless the user subscribes (trial) or reconnects (plan). */
export interface Deadline {
  time: number;
  /** Rounded up. */
  daysLeft: number;
  isNear: boolean;
}

export interface Access {
  tier: Tier;
  canEdit: boolean;
  canCreate: boolean;
  canImport: boolean;
  canUsePremiumTemplates: boolean;
  mapLimit: number | null;
  /** Null until the library is listed. */
  mapCount: number | null;
  /** How many maps must be deleted before Standard allows editing. */
  excessMapCount: number;
  /** Also null while canEdit is false only because the maps are not counted yet. */
  readOnlyReason: ReadOnlyReason | null;
  deadline: Deadline | null;
  /** The end of the paid period. Null if the store gave none or it has passed. */
  expiresAt: string | null;
}

type TierState = Pick<
  Access,
  'tier' | 'readOnlyReason' | 'deadline' | 'expiresAt'
>;

export function isPlan(tier: Tier): tier is PlanId {
  return tier === 'standard' || tier === 'unlimited';
}

function createDeadline(remainingMs: number, now: number): Deadline {
  const daysLeft = Math.ceil(remainingMs / DAY_MS);
  return {
    time: now + remainingMs,
    daysLeft,
    isNear: daysLeft <= WARNING_DAY_COUNT,
  };
}

/**
 * Only the store ends a plan. A past expiresAt does not, because the plan may
 * have renewed while the device was offline, or be in its grace period.
 */
function getPlanState(entitlement: Entitlement, now: number): TierState {
  const { tier, expiresAt, lastVerifiedAt } = entitlement;
  const remainingMs =
    Date.parse(lastVerifiedAt) + OFFLINE_DAY_COUNT * DAY_MS - now;
  const isTrusted = remainingMs >= 0;
  return {
    tier,
    readOnlyReason: isTrusted ? null : 'reconnectNeeded',
    deadline: isTrusted ? createDeadline(remainingMs, now) : null,
    expiresAt: expiresAt && Date.parse(expiresAt) > now ? expiresAt : null,
  };
}

/** A plan takes precedence over a running trial. */
function getTierState(cache: EntitlementCache, now: number): TierState {
  if (cache.entitlement && isPlan(cache.entitlement.tier)) {
    return getPlanState(cache.entitlement, now);
  }
  const remainingMs = getTrialRemainingMs(cache.trial, now);
  if (remainingMs > 0) {
    const deadline = createDeadline(remainingMs, now);
    return { tier: 'trial', readOnlyReason: null, deadline, expiresAt: null };
  }
  const readOnlyReason = cache.hasSubscribed ? 'planLapsed' : 'trialEnded';
  return { tier: 'none', readOnlyReason, deadline: null, expiresAt: null };
}

/** counts is null while the library is loading. Opening, exporting, sharing and deleting need no access. */
export function getAccess(
  cache: EntitlementCache,
  counts: MapCounts | null,
  now: number,
): Access {
  const tierState = getTierState(cache, now);
  const isActive = tierState.readOnlyReason === null;
  const isLimited = tierState.tier === 'standard';
  const hasUnlimited = isActive && tierState.tier === 'unlimited';

  // Sync creates conflict copies without the user, so they never block editing.
  const ownMapCount = counts ? counts.totalCount - counts.conflictCopyCount : 0;
  const excessMapCount = Math.max(0, ownMapCount - STANDARD_MAP_LIMIT);
  const isWithinLimit = counts !== null && excessMapCount === 0;
  const isBelowLimit =
    counts !== null &&
    counts.isComplete &&
    counts.totalCount < STANDARD_MAP_LIMIT;
  const isOverLimit = isActive && isLimited && excessMapCount > 0;

  return {
    ...tierState,
    canEdit: isActive && (!isLimited || isWithinLimit),
    canCreate: isActive && (!isLimited || isBelowLimit),
    canImport: hasUnlimited,
    canUsePremiumTemplates: hasUnlimited,
    mapLimit: isLimited ? STANDARD_MAP_LIMIT : null,
    mapCount: counts?.totalCount ?? null,
    excessMapCount,
    readOnlyReason: isOverLimit ? 'overLimit' : tierState.readOnlyReason,
  };
}

export type GatedAction = 'create' | 'edit' | 'import' | 'premiumTemplate';

export type PaywallReason =
  | ReadOnlyReason
  | 'limitReached'
  | 'import'
  | 'premiumTemplate';

/** countUnknown: only the missing map count stands in the way, so no plan is offered. */
export type DenialReason = PaywallReason | 'countUnknown';

/** Returns null if access allows action. */
export function getDenialReason(
  access: Access,
  action: GatedAction,
): DenialReason | null {
  const isAllowed = {
    create: access.canCreate,
    edit: access.canEdit,
    import: access.canImport,
    premiumTemplate: access.canUsePremiumTemplates,
  }[action];
  if (isAllowed) {
    return null;
  }
  if (action === 'import' || action === 'premiumTemplate') {
    return access.tier === 'unlimited' ? 'reconnectNeeded' : action;
  }
  const isFull = (access.mapCount ?? 0) >= STANDARD_MAP_LIMIT;
  return access.readOnlyReason ?? (isFull ? 'limitReached' : 'countUnknown');
}
