import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText, AppTextInput } from './AppText';

interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly error: string | null;
}

/** The focused input of a sheet, with its label above and its error below. */
export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        style={[
          styles.input,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.tint },
          style,
        ]}
        {...inputProps}
      />
      {error && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
