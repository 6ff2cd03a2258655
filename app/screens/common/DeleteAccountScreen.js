import { DELETED_USER, deleteAccountForm } from '@freelancer-client-work/rules';
import { useState } from 'react';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PasswordField } from '../../components/form/PasswordField';
import { ROUTES } from '../../constants/routes';
import { useAuth } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { LinkButton } from './LinkButton';
import { SubmitBar } from './SubmitBar';

export function DeleteAccountScreen() {
  const { deleteAccount } = useAuth();
  const { control, submit, isSubmitting } = useSchemaForm(deleteAccountForm, { password: '' });
  const [obstacle, setObstacle] = useState(null);

  const remove = submit((values) =>
    deleteAccount(values).then(
      () => toast.success('Your account has been deleted.'),
      (error) => (error.code === 'conflict' ? setObstacle(error.message) : Promise.reject(error)),
    ),
  );

  return (
    <Screen
      footer={
        <SubmitBar kind="danger" title="Delete my account" busy={isSubmitting} onPress={remove} />
      }
    >
      <Banner
        tone="danger"
        icon="warning-outline"
        title="This can't be undone"
        text="You can sign up again with the same email, but from nothing."
      />
      <Card title="What goes">
        <Text color="secondary">
          Your profile, email, jobs, cover letters and notifications. Live invitations, proposals
          and offers end.
        </Text>
      </Card>
      <Card title="What others keep">
        <Text color="secondary">{`Your conversations with them, the files sent there, and ended contracts, all under “${DELETED_USER}”.`}</Text>
      </Card>
      {obstacle && (
        <Banner
          tone="pending"
          icon="ribbon-outline"
          title="A contract is still active"
          text={obstacle}
        >
          <LinkButton
            small
            title="View contracts"
            to={ROUTES.tabs}
            params={{ screen: ROUTES.contracts }}
          />
        </Banner>
      )}
      <PasswordField control={control} name="password" label="Your password" />
    </Screen>
  );
}
