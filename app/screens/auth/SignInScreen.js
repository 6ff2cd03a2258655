import { signInForm } from '@freelancer-client-work/rules';
import { Welcome } from '../../components/auth/Welcome';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { ROUTES } from '../../constants/routes';
import { useAuth } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function SignInScreen({ navigation }) {
  const { signIn, expired } = useAuth();
  const { control, submit, isSubmitting, thenFocus } = useSchemaForm(signInForm, {
    email: '',
    password: '',
  });

  return (
    <Welcome
      title="Welcome back"
      subtitle="Keep your work moving, wherever you are."
      other={{
        question: 'New here?',
        title: 'Sign up',
        onPress: () => navigation.navigate(ROUTES.signUp),
      }}
    >
      {expired && (
        <Banner
          tone="pending"
          icon="time-outline"
          title="Your session has ended"
          text="Sign in again to get back to your drafts and unsent messages."
        />
      )}
      <EmailField control={control} {...thenFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submit(signIn)}
      />
      <Button title="Sign in" busy={isSubmitting} onPress={submit(signIn)} />
    </Welcome>
  );
}
