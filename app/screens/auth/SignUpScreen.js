import { signUpForm } from '@freelancer-client-work/rules';
import { RoleField } from '../../components/auth/RoleField';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/common/Button';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { ROUTES } from '../../constants/routes';
import { useAuth } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const BLANK = { role: null, displayName: '', email: '', password: '' };

export function SignUpScreen({ navigation }) {
  const { signUp } = useAuth();
  const { control, submit, isSubmitting, thenFocus } = useSchemaForm(signUpForm, BLANK);

  return (
    <Welcome
      title="Create your account"
      subtitle="One account has one role."
      other={{
        question: 'Have an account?',
        title: 'Sign in',
        onPress: () => navigation.popTo(ROUTES.signIn),
      }}
    >
      <RoleField control={control} />
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...thenFocus('email')}
      />
      <EmailField control={control} {...thenFocus('password')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        enterKeyHint="go"
        onSubmitEditing={submit(signUp)}
      />
      <Button title="Create account" busy={isSubmitting} onPress={submit(signUp)} />
    </Welcome>
  );
}
