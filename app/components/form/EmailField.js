import { TextField } from './TextField';

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
