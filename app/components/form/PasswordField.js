import { useState } from 'react';
import { IconButton } from '../common/IconButton';
import { TextField } from './TextField';

/** `isNew` lets a password manager suggest one. */
export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      end={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
