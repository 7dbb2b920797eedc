import moment from 'moment';
import type { Access, Deadline } from './access';
import type { Tier } from './entitlement';
import { formatCount } from './text';

export const TIER_NAMES: Record<Tier, string> = {
  none: 'No plan',
  trial: 'Free trial',
  standard: 'Standard',
  unlimited: 'Unlimited',
};

/** Returns "Free trial · 3 days left", "Trial ended" or "Standard". */
export function describeTier({
  tier,
  deadline,
  readOnlyReason,
}: Access): string {
  if (tier === 'trial' && deadline) {
    return `${TIER_NAMES.trial} · ${formatCount(
      deadline.daysLeft,
      'day',
    )} left`;
  }
  if (tier === 'none') {
    return readOnlyReason === 'planLapsed' ? 'Plan ended' : 'Trial ended';
  }
  return TIER_NAMES[tier];
}

/** Returns "Tuesday 14:30", which is unambiguous for a near deadline. */
export function formatDeadline(deadline: Deadline): string {
  return moment(deadline.time).format('dddd HH:mm');
}

const PERIOD_UNITS: Record<string, string> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Turns the stores' single-unit ISO 8601 durations, P1M and P3M, into "month" and "3 months". */
export function formatBillingPeriod(billingPeriod: string): string {
  const count = Number(billingPeriod.slice(1, -1));
  const unit = PERIOD_UNITS[billingPeriod.slice(-1)];
  return count === 1 ? unit : formatCount(count, unit);
}
