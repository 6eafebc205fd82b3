import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { cleanUsername } from '#rules/usernames.js';
import { useImagePicker } from '../../images/useImagePicker';
import { TeamHeader } from './TeamHeader';

/** The team's real header, drawn from a team form, with a picker on each of its pictures. */
export function TeamPreview({ form }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const banner = usePictureSlot(form, 'banner');
  const logo = usePictureSlot(form, 'logo');
  const team = {
    ...values,
    name: values.name.trim() || t('teams.form.previewName'),
    username: cleanUsername(values.username) || t('teams.form.usernameExample'),
    bannerUrl: banner.savedUrl,
    logoUrl: logo.savedUrl,
  };
  return (
    <>
      <TeamHeader
        team={team}
        pictures={form.pictures}
        pickers={form.unconfirmed ? undefined : { banner, logo }}
      />
      {banner.element}
      {logo.element}
    </>
  );
}

function usePictureSlot({ owner, pictures, setPicture }, kind) {
  const { t } = useTranslation();
  const savedUrl = pictures[kind] === null ? null : owner?.[`${kind}Url`];
  const hasImage = Boolean(pictures[kind] ?? savedUrl);
  const picker = useImagePicker({
    kind,
    hasImage,
    onPicked: (picture) => setPicture(kind, picture),
    onRemove: () => setPicture(kind, null),
  });
  return { ...picker, savedUrl, label: t(`teams.form.${hasImage ? 'change' : 'add'}.${kind}`) };
}
