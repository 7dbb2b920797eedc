import { OFFLINE_DAY_COUNT, STANDARD_MAP_LIMIT } from '../domain/access';
import { TRIAL_DAY_COUNT } from '../domain/trial';

export interface LegalSection {
  title: string;
  text: string;
}

/** Each sentence describes the code. Change it together with the behaviour that it names. */
export const PRIVACY_STATEMENT: LegalSection[] = [
  {
    title: 'Nothing is sent to us',
    text: 'Kithmap has no account, no server, no analytics and no advertising. We never receive your ecomaps.',
  },
  {
    title: 'Where your ecomaps are kept',
    text: 'Unless you use the cloud drive, each ecomap is a file on this device, which you can see in its file browser. Kithmap also keeps previews and recovery copies in its own private storage. It adds no encryption to your device’s own, so use a passcode.',
  },
  {
    title: 'Your cloud drive',
    text: 'If you turn on the cloud drive in Settings, your ecomaps move to your own iCloud Drive or to the folder you choose. That provider’s terms then apply to them.',
  },
  {
    title: 'Backups',
    text: 'Kithmap tells the system to leave ecomaps on this device out of its cloud backup. To keep a copy, use “Share all ecomaps” in Settings.',
  },
  {
    title: 'Exporting and sharing',
    text: 'An export or a shared file goes only to the app or person you choose. Deleting an ecomap does not delete the copies you have shared.',
  },
  {
    title: 'Purchases',
    text: 'Apart from your cloud drive, the only service Kithmap contacts is your device’s app store, to show prices and to buy or confirm a plan. It sends the store nothing from your ecomaps and never sees your payment details. Your plan and your trial dates are kept on this device.',
  },
];

export const TERMS_OF_USE: LegalSection[] = [
  {
    title: 'Using Kithmap',
    text: 'You may use Kithmap for your work, teaching and study. The standard terms of the app store you got it from also apply.',
  },
  {
    title: 'Free trial',
    text: `The ${TRIAL_DAY_COUNT}-day trial starts when you first open Kithmap and allows any number of ecomaps. It does not include premium templates or import. It never charges you and does not turn into a plan.`,
  },
  {
    title: 'Plans',
    text: `Standard allows up to ${STANDARD_MAP_LIMIT} ecomaps. Unlimited allows any number, and adds premium templates and import. A move to Unlimited starts at once. A move from Unlimited to Standard starts at your next renewal.`,
  },
  {
    title: 'Payment, renewal and cancelling',
    text: 'Your app store takes payment and handles refunds. A plan renews automatically unless you cancel at least 24 hours before it renews. To cancel, use “Manage subscription” in Settings; deleting the app does not cancel a plan.',
  },
  {
    title: 'When ecomaps are read-only',
    text: `Ecomaps are read-only when you have no trial or plan, when you have more than ${STANDARD_MAP_LIMIT} on Standard, or when the store has not been able to confirm your plan for ${OFFLINE_DAY_COUNT} days. You can always open, export, share and delete them.`,
  },
  {
    title: 'Your records',
    text: 'Your ecomaps belong to you. You are responsible for your clients’ consent, for following your organisation’s rules on records, and for keeping copies. We hold no copy, so we cannot recover a lost ecomap.',
  },
  {
    title: 'Professional judgement',
    text: 'Kithmap draws what you record. It does not assess, diagnose or advise. It is provided as it is, without warranty, as far as the law allows. These terms do not affect your statutory rights.',
  },
];
