import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';

export function HomeScreen(): ReactElement {
  return (
    <Page eyebrow="Home" title="Your vehicles">
      <Button label="Get a Bracket" kind="outline" icon="tool" onPress={() => router.navigate('/bracket')} />
    </Page>
  );
}
