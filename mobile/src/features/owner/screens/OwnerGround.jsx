import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { HiddenCallout } from '../../../components/Hidden';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useGround } from '../../grounds/queries';
import { GroundLine } from '../components/GroundLine';
import { OpenOrClose } from '../components/OpenOrClose';
import { OwnersOnly } from '../components/OwnersOnly';
import { PhotoUploads } from '../components/PhotoUploads';

export function OwnerGround({ navigation, route }) {
  const { t } = useTranslation();
  const { groundId } = route.params;
  const query = useGround(groundId);
  const edit = useMe().id === query.data?.ownerId && (
    <IconButton
      write
      icon="pencil-outline"
      label={t('owner.editGround')}
      onPress={() => navigation.navigate('GroundForm', { groundId })}
    />
  );
  return (
    <Page header={<Header back title={t('owner.ground')} actions={edit} />}>
      <QueryState query={query}>
        {(ground) => (
          <OwnersOnly ownerId={ground.ownerId}>
            <GroundLine ground={ground} />
            {ground.hiddenAt && <HiddenCallout kind="ground" />}
            <PhotoUploads groundId={groundId} />
            {ground.active && !ground.hiddenAt && (
              <Button
                icon="view-grid-outline"
                title={t('daySheet.open')}
                onPress={() => navigation.popTo('OwnerConsole', { tab: 'bookings' })}
              />
            )}
            {!ground.hiddenAt && (
              <Button
                write
                variant="secondary"
                icon="plus"
                title={t('owner.anotherCourt')}
                onPress={() => navigation.navigate('GroundForm', { copyOf: groundId })}
              />
            )}
            <OpenOrClose query={query} />
          </OwnersOnly>
        )}
      </QueryState>
    </Page>
  );
}
