import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from './button';
import { Page } from './page';

/** For a link to something that does not exist, or no longer does. */
export function MissingPage({ what = 'page' }: { what?: string }): ReactElement {
  return (
    <Page
      eyebrow="Not found"
      title={`No such ${what}`}
      intro="It may have been deleted, or the link is wrong."
    >
      <Button label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
    </Page>
  );
}
