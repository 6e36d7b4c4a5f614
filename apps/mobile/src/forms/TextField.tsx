import { type ReactElement, type Ref, useState } from 'react';
import { type TextInput as NativeInput, Platform, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { IconButton, SPACE, Stack, Text, useColors } from '@msd/ui';

export function Problem({ children }: { children: string | null | undefined }): ReactElement | null {
  return children ? (
    <Text variant="label" tone="bad" role="alert">
      {children}
    </Text>
  ) : null;
}

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'value' | 'theme' | 'ref'> {
  label: string;
  problem?: string | null;
  hint?: string;
  ref?: Ref<NativeInput>;
}

/** It holds its own text, from `defaultValue`: text that took the long way through a portal would move the cursor. */
export function TextField({ label, problem, hint, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Stack gap="xs">
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        mode="outlined"
        aria-label={label}
        {...(Platform.OS === 'web' && { 'aria-invalid': Boolean(problem) })}
        error={Boolean(problem)}
        style={[!props.multiline && styles.line, { backgroundColor: colors.surface }, style]}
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
        contentStyle={styles.password}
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
  line: { height: 48 },
  password: { paddingRight: 52 },
  reveal: { position: 'absolute', right: SPACE.xs, bottom: 2 },
});
