import { passwordForm } from '@freelancer-client-work/rules';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { PasswordField } from '../../components/form/PasswordField';
import { useChangePassword } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { SubmitBar } from './SubmitBar';

export function PasswordScreen({ navigation }) {
  const { control, submit, isSubmitting, thenFocus } = useSchemaForm(passwordForm, {
    password: '',
    newPassword: '',
  });
  const changePassword = useChangePassword();

  const save = submit(async (values) => {
    await changePassword(values);
    toast.success('Your password is changed.');
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen footer={<SubmitBar title="Change password" busy={isSubmitting} onPress={save} />}>
      <Card>
        <PasswordField
          control={control}
          name="password"
          label="Current password"
          {...thenFocus('newPassword')}
        />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters. Your other devices will be signed out."
          onSubmitEditing={save}
        />
      </Card>
    </Screen>
  );
}
