import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { useLeaveGuard } from './use-leave-guard';

interface EditForm<Typed extends FieldValues, Saved> {
  form: UseFormReturn<Typed, unknown, Saved>;
  /** Makes a Save button's handler, which validates first and does nothing once the screen is closing. */
  onValid: (save: (values: Saved) => void) => () => void;
  /** The props of a field whose return key goes on to the named one, with the keyboard left open. */
  leadsTo: (
    name: FieldPath<Typed>,
  ) => Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;
  /** Navigates away without asking about unsaved text. */
  close: (navigate: () => void) => void;
}

/** A validated form that asks before typed text is lost, and that a double tap cannot save twice. */
export function useEditForm<Typed extends FieldValues, Saved>(
  schema: z.ZodType<Saved, Typed>,
  defaultValues: DefaultValues<Typed>,
): EditForm<Typed, Saved> {
  const form = useForm<Typed, unknown, Saved>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const closing = useRef(false);
  return {
    form,
    onValid: (save) => () => void form.handleSubmit((values) => closing.current || save(values))(),
    leadsTo: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
    close: (navigate) => {
      closing.current = true;
      release();
      navigate();
    },
  };
}
