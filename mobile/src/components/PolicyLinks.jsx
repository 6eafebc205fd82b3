import { useTranslation } from 'react-i18next';
import { POLICY_PATHS } from '#rules/links.js';
import { Card } from './Card';
import { SERVER_URL } from '../services/buildSettings';
import { LinkRow } from './LinkRow';

const ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  deleteAccount: 'delete-outline',
};

/** Rows that open the server's own pages in a browser. */
export function PolicyLinks({ pages = ['terms', 'privacy'] }) {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      {pages.map((name) => (
        <LinkRow
          key={name}
          icon={ICONS[name]}
          title={t(`help.${name}.title`)}
          subtitle={t(`help.${name}.hint`)}
          url={SERVER_URL + POLICY_PATHS[name]}
        />
      ))}
    </Card>
  );
}
