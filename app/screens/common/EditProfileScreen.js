import { PROFILE_LIMITS, profileForm } from '@freelancer-client-work/rules';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { AmountField } from '../../components/form/AmountField';
import { SkillsField } from '../../components/form/SkillsField';
import { TextField } from '../../components/form/TextField';
import { useMe, useSaveProfile } from '../../hooks/account';
import { SubmitBar } from './SubmitBar';
import { useEditor } from './useEditor';

function ProfileEditor({ me }) {
  const { displayName, title, bio, skills, hourlyRate } = me;
  const { control, save, isSubmitting, dialog } = useEditor({
    schema: profileForm,
    values: { displayName, title, bio, skills, hourlyRate },
    draftKey: 'profile',
    onSave: useSaveProfile(),
    done: 'Your profile is saved.',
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

export function EditProfileScreen() {
  return <QueryScreen query={useMe()}>{(me) => <ProfileEditor me={me} />}</QueryScreen>;
}
