import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { goBack } from '@/services/go-back';
import { setProngMark } from '@/state/gauge';
import { useData } from '@/state/store';

import { MarkChoice } from './mark-choice';
import { Picture } from './picture';
import { SET_PRONG_STEP } from './set-prong-step';

export function RimSizeScreen(): ReactElement {
  const savedMark = useData((data) => data.settings.prongMark);
  const [mark, setMark] = useState(savedMark);
  const release = useLeaveGuard(mark !== savedMark, {
    title: 'Leave the rim size as it was?',
    message: 'If you have moved the prong, stay and say so, or camber will be wrong.',
    confirmLabel: 'I have not moved it',
    cancelLabel: 'Stay',
  });

  function save(): void {
    setProngMark(mark);
    release();
    goBack();
  }

  return (
    <Page
      eyebrow="Your bracket"
      title="Rim size"
      intro={SET_PRONG_STEP.text}
      footer={
        <Button label="I have moved the prong" icon="check" disabled={mark === savedMark} onPress={save} />
      }
    >
      <MarkChoice value={mark} onChange={setMark} />
      <Notice
        tone={mark === savedMark ? 'neutral' : 'caution'}
        message="Moving the prong can shift camber a little, so the app asks you to calibrate before the next lap."
      />
      <Picture {...SET_PRONG_STEP.picture} />
    </Page>
  );
}
