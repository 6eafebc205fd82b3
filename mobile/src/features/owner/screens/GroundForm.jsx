import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useGround } from '../../grounds/queries';
import { GroundEditor } from '../components/GroundEditor';
import { OwnersOnly } from '../components/OwnersOnly';

/** Edits the ground that `groundId` names, or with none lists one. */
export function GroundForm({ route }) {
  const { t } = useTranslation();
  const id = route.params?.groundId;
  const query = useGround(id);
  const editor = (ground) => (
    <OwnersOnly ownerId={ground?.ownerId}>
      <GroundEditor key={id} ground={ground} />
    </OwnersOnly>
  );
  return (
    <Page header={<Header back title={t(id ? 'owner.editGround' : 'owner.newGround')} />}>
      {id ? <QueryState query={query}>{editor}</QueryState> : editor()}
    </Page>
  );
}
