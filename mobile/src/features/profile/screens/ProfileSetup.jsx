import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { useInvitation } from '../../auth/useInvitation';
import { AvatarPicker } from '../components/AvatarPicker';
import { ProfileForm } from '../components/ProfileForm';
import { Terms } from '../components/Terms';
import { useInvitingTeam } from '../queries';
import { useProfileSetupForm } from '../useProfileSetupForm';

/** `draft` is a `useProfileDraft`, which outlives this screen. */
export function ProfileSetup({ draft }) {
  const { t } = useTranslation();
  const team = useInvitingTeam(useInvitation()).data;
  const form = useProfileSetupForm(draft, team);
  const name = useWatch({ control: form.control, name: 'displayName' });
  return (
    <Page header={<Header overline={t('profile.welcome')} title={t('profile.setUp')} />}>
      {team && (
        <Callout
          tone="accent"
          icon="shield-account"
          title={t('joining.invitedTo', { username: team.username })}
          message={t('profile.startsFromTeam')}
        />
      )}
      <AvatarPicker
        name={name}
        picture={draft.picture}
        disabled={form.busy}
        onPicked={draft.keepPicture}
        onRemove={() => draft.keepPicture(null)}
      />
      <ProfileForm form={form} saveTitle={t('profile.agreeAndSave')}>
        <Terms />
      </ProfileForm>
      <Button variant="quiet" title={t('profile.otherAccount')} onPress={signOut} />
    </Page>
  );
}
