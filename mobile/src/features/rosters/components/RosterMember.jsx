import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isName } from '#rules/names.js';
import { useMe } from '../../../api/me';
import { MemberCard } from './MemberCard';

/** Opens the `sheet` of a `useMemberSheet` if the user may manage them, and else their profile. */
export function RosterMember({ member, sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, displayName: name } = member;
  const isMe = useMe().id === userId;
  const canManage = sheet.actionsFor(member).length > 0;
  // A name has no profile to open.
  if (isName(member) && !canManage) return <MemberCard member={member} />;
  const [icon, label, onPress] = canManage
    ? ['dots-vertical', 'rosters.manage', () => sheet.open(member)]
    : ['chevron-right', 'rosters.view', () => navigation.navigate('Player', { userId })];
  return (
    <MemberCard
      member={member}
      isMe={isMe}
      busy={sheet.pending?.userId === userId}
      icon={icon}
      label={t(label, { name })}
      onPress={onPress}
    />
  );
}
