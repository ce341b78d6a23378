import type { ReactElement } from 'react';

import { LegalPage } from './legal-page';

const CLAUSES = {
  'What is kept':
    'Your vehicles, readings, notes, customers, shop profile and plan, and the raw sensor samples of your last runs. They stay on this phone, with a second copy against damage. An iPhone’s own backup can include your logo and plan, but no readings or customers.',
  'Sensors and photos':
    'The gyroscope and accelerometer are read only while you check, calibrate, measure or adjust. The app sees only the picture that you pick as a logo. It uses no camera, microphone or location.',
  'What leaves the phone':
    'Only a file that you share, and only to where you send it. A report, backup or export can hold your customers’ details, and is not encrypted. Spoken prompts, which can include an angle, go to the phone’s own speech engine.',
  Purchases:
    'The app store takes the payment, under its own privacy policy. The app learns only which plan you own.',
  Deleting:
    'Delete a vehicle, alignment or customer in the app at any time. Removing the app deletes your records; on an iPhone, the system may keep the note of your plan.',
};

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      title="Privacy policy"
      intro="The app collects nothing. It has no account, no server, no advertising and no tracking."
      clauses={CLAUSES}
    />
  );
}
