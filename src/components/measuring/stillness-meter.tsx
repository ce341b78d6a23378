import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { ProgressBar } from '../progress-bar';
import { Row } from '../row';

export function StillnessMeter({ stillness, atRest }: { stillness: number; atRest: boolean }): ReactElement {
  return (
    <Row>
      <AppText variant="label" tone="muted">
        Stillness
      </AppText>
      <View style={{ flex: 1 }}>
        <ProgressBar label="Stillness" fraction={stillness} tone={atRest ? 'good' : 'caution'} />
      </View>
    </Row>
  );
}
