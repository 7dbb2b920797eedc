import { DAY_MS } from '../../src/domain/trial';
import type { CloudStatus } from '../../src/services/CloudDrive';
import { BILLING_OUTCOMES } from '../billing.fake';
import {
  CLOCK_OFFSET_KEY,
  type PreviewServices,
} from './createPreviewServices';

const CLOUD_STATUSES: CloudStatus[] = [
  'available',
  'unavailable',
  'notSelected',
  'revoked',
];
const CLOCK_OFFSET_DAYS = [-30, 0, 5, 6, 8, 31];

function createSelect<T>(
  label: string,
  values: readonly T[],
  initialValue: T,
  onChange: (value: T) => void,
): HTMLElement {
  const select = document.createElement('select');
  select.append(
    ...values.map(
      value => new Option(String(value), '', false, value === initialValue),
    ),
  );
  select.onchange = () => onChange(values[select.selectedIndex]);
  const row = document.createElement('label');
  row.style.cssText =
    'display:flex;justify-content:space-between;gap:12px;margin:6px 0';
  row.append(label, select);
  return row;
}

function createButton(label: string, onClick: () => void): HTMLElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.onclick = onClick;
  return button;
}

/** The app reads the clock and the store again when it returns to the foreground. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Adds the closed panel that switches the fakes. */
export async function mountDevPanel(services: PreviewServices): Promise<void> {
  const { billing, clock, cloudDrive, fileSystem } = services;
  const summary = document.createElement('summary');
  summary.textContent = 'Fakes';
  const panel = document.createElement('details');
  panel.style.cssText =
    'position:fixed;top:0;left:50%;translate:-50%;z-index:10000;padding:0 8px;border-radius:0 0 6px 6px;background:#2E2E2E;color:#FFF;font:11px sans-serif';
  panel.append(
    summary,
    createSelect(
      'Billing outcome',
      BILLING_OUTCOMES,
      billing.outcome,
      outcome => {
        billing.outcome = outcome;
      },
    ),
    createSelect(
      'Clock offset, days',
      CLOCK_OFFSET_DAYS,
      clock.offsetMs / DAY_MS,
      dayCount => {
        clock.offsetMs = dayCount * DAY_MS;
        localStorage.setItem(CLOCK_OFFSET_KEY, String(clock.offsetMs));
        simulateForeground();
      },
    ),
    createSelect('Disk full', [false, true], false, isDiskFull => {
      fileSystem.isDiskFull = isDiskFull;
    }),
    createSelect(
      'Cloud drive',
      CLOUD_STATUSES,
      await cloudDrive.getStatus(),
      status => cloudDrive.setStatus(status),
    ),
    createButton('Expire the plan', () => billing.expireTier()),
  );
  document.body.append(panel);
}
