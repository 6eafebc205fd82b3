import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { USERNAME_LENGTH } from '#rules/limits.js';
import { USER_ROLES } from '#rules/schemas/users.js';
import { Card } from '../../../components/Card';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { skillOptions, sportOptions } from '../../../utils/options';
import { FormPlace } from '../../places/components/FormPlace';

const ROLE_ICONS = { player: 'run', owner: 'stadium-variant' };

/** A profile's fields, any `children`, and the Save button. */
export function ProfileForm({ form, saveTitle, children }) {
  const { t } = useTranslation();
  const role = useWatch({ control: form.control, name: 'role' });
  const roles = USER_ROLES.map((value) => ({
    value,
    label: t(`terms.userRole.${value}`),
    icon: ROLE_ICONS[value],
  }));
  return (
    <>
      <Card variant="form">
        <FormText
          form={form}
          name="displayName"
          label={t('profile.displayName')}
          icon="account-outline"
          placeholder={t('profile.displayNameExample')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('username')}
        />
        <FormText
          form={form}
          name="username"
          label={t('profile.username')}
          icon="at"
          placeholder={t('profile.usernameExample')}
          hint={t('profile.usernameHint', USERNAME_LENGTH)}
          autoComplete="off"
          onChangeText={form.onUsernameTyped}
          {...VERBATIM}
        />
        <FormChoice
          form={form}
          name="role"
          segments
          label={t('profile.role')}
          hint={role === 'owner' ? t('profile.ownerHint') : null}
          options={roles}
        />
      </Card>
      <Card variant="form">
        <FormPlace form={form} />
      </Card>
      <Card variant="form">
        <FormChoice
          form={form}
          name="sports"
          multiple
          label={t('profile.sports')}
          hint={t('profile.sportsHint')}
          options={sportOptions(t)}
        />
        <FormChoice
          form={form}
          name="skill"
          segments
          label={t('profile.skill')}
          options={skillOptions(t)}
        />
      </Card>
      {children}
      <FormSubmit form={form} title={saveTitle ?? t('profile.save')} />
    </>
  );
}
