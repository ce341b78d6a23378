import type { ReactElement } from 'react';

import { PLANS } from '@/lib/plans/catalog';

import { LegalPage } from './legal-page';

const CLAUSES = {
  'Your license':
    'You may use the app on phones that you own or control, within your plan’s limits. The app store’s standard license terms also apply.',
  'One-time plans': 'These, and extra vehicles, are paid for once and do not expire.',
  'The yearly plan': `${PLANS.mech_yearly.name} is a subscription for one year, at the price shown in Plans. It is charged to your store account, and renews each year unless you cancel at least 24 hours before the year ends. Cancel it in your store account’s subscriptions. When it ends, nothing is deleted: what is beyond your remaining plan becomes view-only.`,
  Refunds: 'The app store handles payments and refunds, under its own rules.',
  Safety:
    'Readings are estimates, and depend on the bracket, the rims and the ground. You are responsible for work on a vehicle. Have a qualified shop check it after suspension or steering work, and before highway driving or heavy loads.',
  Warranty:
    'The app comes as it is, with no warranty, as far as the law allows. Your rights as a consumer are not affected.',
};

export function TermsScreen(): ReactElement {
  return <LegalPage title="Terms of use" intro="These apply to the app and its plans." clauses={CLAUSES} />;
}
