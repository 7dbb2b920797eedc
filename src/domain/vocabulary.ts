import type { Category, Direction, Frequency, Strength } from './ecomap';

export const CATEGORY_NAMES: Record<Category, string> = {
  family: 'Family',
  work_school: 'Work/School',
  friends: 'Friends',
  healthcare: 'Healthcare',
  religion: 'Religion/Spiritual',
  community: 'Community',
  government_legal: 'Government/Legal',
  recreation: 'Recreation',
  custom: 'Custom',
};

export const STRENGTH_NAMES: Record<Strength, string> = {
  strong: 'Strong',
  tenuous: 'Tenuous',
  stressful: 'Stressful',
  conflicted: 'Conflicted',
};

export const DIRECTION_NAMES: Record<Direction, string> = {
  toward: 'Toward',
  away: 'Away',
  mutual: 'Mutual',
  none: 'None',
};

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  rare: 'Rare',
};
