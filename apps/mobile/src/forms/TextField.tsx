import { type ReactElement, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton, RADIUS, SPACE, Stack, Text, useColors, useNavigationTheme } from '@msd/ui';

export function Problem({ children }: { children: string | null | undefined }): ReactElement | null {
  return children ? (
    <Text variant="label" tone="bad" role="alert">
      {children}
    </Text>
  ) : null;
}

interface TextFieldProps extends Omit<TextInputProps, 'value'> {
  label: string;
  problem?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
}

/** It holds its own text, from `defaultValue`: text that took the long way through a portal would move the cursor. */
export function TextField({ label, problem, hint, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  const { fontFamily } = useNavigationTheme().fonts.regular;
  const borderColor = problem ? colors.tone.bad.text : colors.outline;
  return (
    <Stack gap="xs">
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        aria-label={label}
        {...(Platform.OS === 'web' && { 'aria-invalid': Boolean(problem) })}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          {
            fontFamily,
            borderColor,
            outlineColor: colors.primary,
            color: colors.text,
            backgroundColor: colors.surface,
          },
          style,
        ]}
      />
      <Problem>{problem}</Problem>
      {hint && !problem ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

/** For ids and names, which the keyboard must leave as typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function PasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <View>
      <TextField
        {...props}
        {...VERBATIM}
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        secureTextEntry={!isShown}
        style={styles.password}
      />
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={isShown ? 'Hide password' : 'Show password'}
        onPress={() => setIsShown(!isShown)}
        style={styles.reveal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, paddingHorizontal: SPACE.md, borderWidth: 1, borderRadius: RADIUS.control, fontSize: 16 },
  password: { paddingRight: 52 },
  reveal: { position: 'absolute', right: SPACE.xs, bottom: 2 },
});
