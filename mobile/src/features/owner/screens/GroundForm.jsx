import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useGround } from '../../grounds/queries';
import { AnotherCourt } from '../components/AnotherCourt';
import { GroundEditor } from '../components/GroundEditor';
import { OwnersOnly } from '../components/OwnersOnly';

/** Edits the ground that `groundId` names, or lists one: a new one, or another court like `copyOf`. */
export function GroundForm({ route }) {
  const { t } = useTranslation();
  const { groundId: id, copyOf } = route.params ?? {};
  const query = useGround(id ?? copyOf);
  const title = id ? 'editGround' : copyOf ? 'anotherCourt' : 'newGround';
  const editor = (ground) => (
    <OwnersOnly ownerId={ground?.ownerId}>
      {ground && !id ? (
        <AnotherCourt key={copyOf} like={ground} />
      ) : (
        <GroundEditor key={id} ground={ground} />
      )}
    </OwnersOnly>
  );
  return (
    <Page header={<Header back title={t(`owner.${title}`)} />}>
      {id || copyOf ? <QueryState query={query}>{editor}</QueryState> : editor()}
    </Page>
  );
}
