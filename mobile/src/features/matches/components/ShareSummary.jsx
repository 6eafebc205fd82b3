import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchPath, webLink } from '#rules/links.js';
import { memberTeamIdsOf } from '#rules/stand-ins.js';
import { useConfig } from '../../../api/deployment';
import { useOnline } from '../../../api/online';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Segments } from '../../../components/Segments';
import { ShareButtons } from '../../../components/ShareButtons';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { teamOf } from '../fixture';
import { useSideLinks } from '../queries';
import { summaryText } from '../squad';

const SUBJECTS = ['match', 'series'];

/** The header's Share, which shows the text before it goes anywhere. */
export function ShareSummary(props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('matches.share.action')}
        onPress={() => setOpen(true)}
      />
      {open && <ShareSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ShareSheet({ match, teamId, isOpen, onClose }) {
  const { t } = useTranslation();
  const { publicUrl } = useConfig().data;
  const online = useOnline();
  const [subject, setSubject] = useState('match');
  const wantsLink = isOpen && memberTeamIdsOf(match.viewer).includes(teamId);
  const query = useSideLinks(match.id, teamId, wantsLink);
  const links = wantsLink && query.data;
  const isLoading = wantsLink && !links && online && (query.isFetching || !query.error);

  const link = links?.url ?? webLink(publicUrl, matchPath(match.id));
  const message =
    subject === 'series' && links
      ? t('matches.share.pinned', { team: teamOf(match, teamId).name, link: links.seriesUrl })
      : summaryText(t, match, teamId, { link, isOpen });
  const options = SUBJECTS.map((value) => ({ value, label: t(`matches.share.${value}.label`) }));
  const retry = online && { title: t('common.retry'), onPress: () => query.refetch() };

  return (
    <Sheet
      visible
      tall={wantsLink && Boolean(match.seriesId)}
      title={t('matches.share.title')}
      footer={!isLoading && <ShareButtons key={subject} message={message} words="matches.share" />}
      onClose={onClose}
    >
      {links?.seriesUrl && (
        <Segments
          label={t('matches.share.subject')}
          options={options}
          value={subject}
          onChange={setSubject}
        />
      )}
      {links && <Text color="secondary">{t(`matches.share.${subject}.hint`)}</Text>}
      {wantsLink && !links && !isLoading && (
        <Callout tone="warning" message={t('matches.share.noLink')} action={retry} />
      )}
      {isLoading ? (
        <Skeleton />
      ) : (
        <Card>
          <Text selectable>{message}</Text>
        </Card>
      )}
    </Sheet>
  );
}
