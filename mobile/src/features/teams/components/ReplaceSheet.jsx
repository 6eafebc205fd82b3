import { useTranslation } from 'react-i18next';
import { namesFor } from '#rules/names.js';
import { whyNotAdmit } from '#rules/roster.js';
import { problemText } from '../../../api/errors';
import { useOnline } from '../../../api/online';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { PersonLine } from './PersonLine';

/**
 * Before approving or `inviting` someone, asks whether they are one of the roster's names.
 * `onChoose` gets that name, or nothing.
 */
export function ReplaceSheet({ members, person, inviting, onChoose, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const names = namesFor(members, person);
  const full = whyNotAdmit(members.length);

  async function replace(name) {
    const words = {
      person: person.displayName,
      name: name.displayName,
      context: inviting ? 'inviting' : undefined,
    };
    const agreed = await confirm({
      title: t('rosters.replace.question', words),
      message: t('rosters.replace.consequence', words),
      confirmTitle: t('rosters.replace.confirm', words),
    });
    if (agreed) onChoose(name);
  }

  const rowsOf = (likely) =>
    names
      .filter((name) => name.likely === likely)
      .map((name) => (
        <Row
          key={name.userId}
          leading={<Avatar name={name.displayName} size="sm" />}
          title={name.displayName}
          subtitle={likely ? t('rosters.replace.likely') : undefined}
          label={t('rosters.replace.choose', { name: name.displayName })}
          disabled={!online}
          onPress={() => replace(name)}
        />
      ));
  const [likely, others] = [rowsOf(true), rowsOf(false)];

  return (
    <Sheet visible title={t('rosters.replace.title')} onClose={onClose}>
      <PersonLine person={person} />
      <Text color="secondary">{t(online ? 'rosters.replace.hint' : 'common.offlineHint')}</Text>
      {likely.length > 0 && (
        <Card highlighted variant="rows">
          {likely}
        </Card>
      )}
      <Card variant="rows">
        <Row
          icon="account-plus"
          title={t('rosters.replace.asNew')}
          subtitle={full ? problemText(full) : undefined}
          disabled={!online || Boolean(full)}
          onPress={() => onChoose()}
        />
        {others}
      </Card>
    </Sheet>
  );
}
