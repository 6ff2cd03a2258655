import { PROFILE_LIMITS, profileForm } from '@freelancer-client-work/rules';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { AmountField } from '../../components/form/AmountField';
import { SkillsField } from '../../components/form/SkillsField';
import { TextField } from '../../components/form/TextField';
import { useMe, useSaveProfile } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { SubmitBar } from './SubmitBar';
import { useLeaveGuard } from './useLeaveGuard';

function ProfileEditor({ me, navigation }) {
  const { displayName, title, bio, skills, hourlyRate } = me;
  const form = useSchemaForm(profileForm, { displayName, title, bio, skills, hourlyRate });
  const { control, submit, isSubmitting } = form;
  const dialog = useLeaveGuard(form);
  const saveProfile = useSaveProfile();

  const save = submit(async (values) => {
    await saveProfile(values);
    toast.success('Your profile is saved.');
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen footer={<SubmitBar title="Save profile" busy={isSubmitting} onPress={save} />}>
      <Card>
        <TextField
          control={control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
        />
        {me.role === 'freelancer' && (
          <>
            <TextField control={control} name="title" label="Title" placeholder="Brand designer" />
            <SkillsField control={control} most={PROFILE_LIMITS.skills.max} />
            <AmountField
              hourly
              control={control}
              name="hourlyRate"
              label="Hourly rate"
              currency={me.currency}
            />
            <TextField
              control={control}
              name="bio"
              label="Bio"
              placeholder="What you do best, and for whom."
              lines={5}
              counted={PROFILE_LIMITS.bio}
            />
          </>
        )}
      </Card>
      {dialog}
    </Screen>
  );
}

export function EditProfileScreen({ navigation }) {
  return (
    <QueryScreen query={useMe()}>
      {(me) => <ProfileEditor me={me} navigation={navigation} />}
    </QueryScreen>
  );
}
