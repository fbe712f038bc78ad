import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/text';
import { useAnnouncement } from '../primitives/use-announcement';

export interface FieldProps {
  label: string;
  /** Shown below the control until there is an error. */
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="meta" color="red">
      {error}
    </Text>
  );
}

/** A control between its visible label and its hint or error. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" color="ink2">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {!error && Boolean(hint) && (
        <Text variant="meta" color="ink2">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
