import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { palette, size, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Row } from './row';

export interface TextBoxProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'maxLength'
> {
  label: string;
  hint?: string;
  /** A hint that confirms what was typed is green. */
  hintTone?: 'muted' | 'good';
  error?: string;
  /** Shown as a count. The form's schema enforces it, so pasted text is never cut in silence. */
  limit?: number;
}

export function TextBox({
  label,
  hint,
  hintTone = 'muted',
  error,
  limit,
  ...input
}: TextBoxProps): ReactElement {
  const length = input.value?.length ?? 0;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Row spread>
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        {limit !== undefined && (
          <AppText variant="small" tone={length > limit ? 'bad' : 'muted'} digits style={styles.count}>
            {length}/{limit}
          </AppText>
        )}
      </Row>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={note}
        error={error !== undefined}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        style={[styles.input, !input.multiline && styles.oneLine]}
        contentStyle={input.multiline && styles.manyLines}
        {...input}
      />
      {note ? (
        <AppText variant="small" tone={error ? 'bad' : hintTone} role={error ? 'alert' : undefined}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  count: { flexShrink: 0 },
  input: { backgroundColor: palette.card },
  oneLine: { height: size.button },
  manyLines: { minHeight: 120, maxHeight: 220, paddingTop: space.gap, paddingBottom: space.gap },
});
