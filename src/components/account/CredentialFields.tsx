import { useState, type ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/themes/tokens';

interface FieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

function CredentialField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FieldProps<Values> & { label: string }): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          submitBehavior="submit"
          {...fieldProps}
        />
      )}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <CredentialField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const [isHidden, setIsHidden] = useState(true);
  return (
    <CredentialField
      label="Password"
      secureTextEntry={isHidden}
      autoComplete="current-password"
      accessory={
        <View style={styles.accessory}>
          <IconButton
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            label={isHidden ? 'Show password' : 'Hide password'}
            tone="textSecondary"
            onPress={() => setIsHidden(!isHidden)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  accessory: { paddingRight: spacing.xs },
});
