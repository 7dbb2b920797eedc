import type { ReactElement } from 'react';
import { PRIVACY_STATEMENT, TERMS_OF_USE } from '../../constants/legal';
import { LegalSections } from './LegalSections';
import { SettingsPage } from './SettingsPage';

export function TermsScreen(): ReactElement {
  return (
    <SettingsPage title="Terms of use">
      <LegalSections sections={TERMS_OF_USE} />
    </SettingsPage>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <SettingsPage title="Privacy">
      <LegalSections sections={PRIVACY_STATEMENT} />
    </SettingsPage>
  );
}
