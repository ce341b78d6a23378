import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { AlignmentGate } from '@/components/alignment-gate';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { MechanicOnlyPage } from '@/components/mechanic-only-page';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { SegmentedChoice } from '@/components/segmented-choice';
import { ValueRow } from '@/components/value-row';
import type { MeasuredAlignment } from '@/hooks/use-alignment-results';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { formatMoment } from '@/lib/dates';
import { goBack } from '@/services/go-back';
import { showToast } from '@/services/toast';
import { saveNotes } from '@/state/alignment-detail';
import { FIELD_LIMITS } from '@/state/field-limits';
import { usePlanRights } from '@/state/plan';
import { alignmentDetailSchema, alignmentSchema } from '@/state/records';

const notesSchema = alignmentDetailSchema
  .pick({ notes: true })
  .extend({ label: alignmentSchema.shape.label });

const LABELS = [
  { value: null, label: 'None' },
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
] as const;

function NotesForm({ alignment, detail }: MeasuredAlignment): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(notesSchema),
    mode: 'onChange',
    defaultValues: { notes: detail.notes, label: alignment.label },
  });
  const release = useLeaveGuard(formState.isDirty);
  const save = handleSubmit(async (fields) => {
    if (!(await saveNotes(alignment.id, fields))) return showToast('error', 'The notes could not be saved.');
    release();
    goBack();
  });

  return (
    <Page
      eyebrow={formatMoment(alignment.startedAt)}
      title="Notes"
      back="Cancel"
      footer={<Button label="Save" icon="check" busy={formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={control}
        name="notes"
        label="Notes"
        hint="Printed on page 3 of the report."
        limit={FIELD_LIMITS.alignmentNotes}
        multiline
      />
      <Controller
        control={control}
        name="label"
        render={({ field }) => (
          <SegmentedChoice label="Label" options={LABELS} value={field.value} onChange={field.onChange} />
        )}
      />
      <AppText variant="small" tone="muted">
        The report of a lap labeled After also shows the Before lap that came ahead of it.
      </AppText>
    </Page>
  );
}

function NotesPage(measured: MeasuredAlignment): ReactElement {
  const { alignment, detail } = measured;
  const { mechanicTools } = usePlanRights();
  if (mechanicTools === 'full') return <NotesForm {...measured} />;
  if (mechanicTools === 'none') {
    return (
      <MechanicOnlyPage title="Notes" intro="Write notes for the report, and label laps before and after." />
    );
  }
  return (
    <Page eyebrow={formatMoment(alignment.startedAt)} title="Notes">
      <Notice message="Your yearly plan has ended, so notes can be read but not changed." />
      <Card>
        <ValueRow label="Label" value={LABELS.find(({ value }) => value === alignment.label)?.label} />
        <AppText selectable>{detail.notes || 'No notes.'}</AppText>
      </Card>
    </Page>
  );
}

export function NotesScreen(): ReactElement {
  return <AlignmentGate screen={NotesPage} />;
}
