import type { ReactElement } from 'react';

import { saveNow } from '@/state/persistence/session';
import { updateSettings } from '@/state/settings';
import { type Collections, type Singles, useData } from '@/state/store';

import { Button } from './button';
import { Notice } from './notice';

const SUBJECTS: Record<string, string> = {
  vehicles: 'vehicles',
  customers: 'customers',
  alignments: 'alignment history',
  settings: 'settings',
  shopProfile: 'shop profile',
  phoneCheck: 'Phone Check',
  calibration: 'calibration',
  entitlement: 'plan',
} satisfies Record<keyof Collections | keyof Singles, string>;

export const describeKeys = (keys: string[]): string =>
  [...new Set(keys.map((key) => SUBJECTS[key.split('/')[0]]))].join(', ');

/** Tells the user of any trouble with the stored data. With none, it shows nothing. */
export function StorageNotice(): ReactElement {
  const saveFailing = useData((data) => data.saveFailing);
  const unreadKeys = useData((data) => data.unreadKeys);
  const unfinishedSaves = useData((data) => data.unfinishedSaves);
  const setAsideFrom = useData((data) => data.setAsideFrom);
  const damaged = setAsideFrom.slice(useData((data) => data.settings.setAsideSeen));
  const planAdvice = damaged.includes('entitlement') ? ' To get your plan back, restore it under Plans.' : '';

  return (
    <>
      {saveFailing && (
        <Notice
          tone="bad"
          title="Recent changes are not saved"
          message="The phone’s storage may be full. Free some space and keep the app open: the changes last only until it closes."
        >
          <Button label="Save now" kind="outline" onPress={() => void saveNow()} />
        </Notice>
      )}
      {unreadKeys.length > 0 && (
        <Notice
          tone="caution"
          title="Some data could not be read"
          message={`Affected: ${describeKeys(unreadKeys)}. Changes to that part are not saved. Reopen the app to try again.`}
        />
      )}
      {damaged.length > 0 && (
        <Notice
          tone="caution"
          title="Damaged data was set aside"
          message={`Affected: ${describeKeys(damaged)}. The damaged part is kept on this phone but not shown. The rest is intact.${planAdvice}`}
        >
          <Button
            label="Dismiss"
            kind="outline"
            onPress={() => updateSettings({ setAsideSeen: setAsideFrom.length })}
          />
        </Notice>
      )}
      {unfinishedSaves > 0 && (
        <Notice
          tone="caution"
          title="The app closed while saving or deleting"
          message="A lap without its readings is listed in History as cancelled."
        />
      )}
    </>
  );
}
