import { getAccess } from '../../src/domain/access';
import { DAY_MS, startTrial } from '../../src/domain/trial';

const LAUNCH_TIME = new Date(2027, 0, 11, 14, 30).getTime();

function getDayTime(day) {
  return LAUNCH_TIME + day * DAY_MS;
}

/** Returns the access on `day` of an install from day 0. tier is the store's last answer. */
export function createAccess({
  tier = 'none',
  day = 0,
  verifiedDay = day,
  expiryDay = null,
  hasSubscribed = tier !== 'none',
  mapCount = 0,
  conflictCopyCount = 0,
  isComplete = true,
} = {}) {
  const entitlement = {
    tier,
    expiresAt: expiryDay && new Date(getDayTime(expiryDay)).toISOString(),
    lastVerifiedAt: new Date(getDayTime(verifiedDay)).toISOString(),
  };
  return getAccess(
    { entitlement, trial: startTrial(LAUNCH_TIME), hasSubscribed },
    mapCount === null
      ? null
      : { totalCount: mapCount, conflictCopyCount, isComplete },
    getDayTime(day),
  );
}
