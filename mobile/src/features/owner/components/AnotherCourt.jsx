import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { QueryState } from '../../../components/QueryState';
import { nextCourtName } from '../nextCourtName';
import { useMyGrounds } from '../queries';
import { GroundEditor } from './GroundEditor';

/** The form for a new ground, filled in from the one that it is `like`. */
export function AnotherCourt({ like }) {
  const { t } = useTranslation();
  const nameAmong = (grounds) =>
    nextCourtName(
      like.name,
      grounds.map(({ name }) => name),
    );
  return (
    <QueryState query={useMyGrounds()}>
      {(grounds) => (
        <>
          <Callout message={t('owner.form.copied', { name: like.name })} />
          <GroundEditor copy={{ ...like, name: nameAmong(grounds) }} />
        </>
      )}
    </QueryState>
  );
}
