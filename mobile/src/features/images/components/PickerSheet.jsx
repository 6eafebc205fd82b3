import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { pickPhoto } from '../../../services/photoPicker';
import { colors } from '../../../theme/tokens';
import { withBacking } from '../picture';
import { CropStep } from './CropStep';

const SOURCES = { gallery: 'image-multiple-outline', camera: 'camera-outline' };

// The sheet stays open beneath the system's picker and the crop, so backing out returns to it.
export function PickerSheet({ kind, hasImage, onPicked, onRemove, onClose }) {
  const { t } = useTranslation();
  const [{ waitingOn, photo, failure }, setPick] = useState({});
  useEffect(() => photo?.release, [photo]);

  async function pick(source) {
    setPick({ waitingOn: source });
    const picked = await pickPhoto(source).catch(() => ({ failure: 'unreadable' }));
    setPick(picked.photo ? { photo: await withBacking(picked.photo) } : picked);
  }

  const closingThen = (action) => (picture) => {
    onClose();
    action(picture);
  };

  return (
    <Sheet visible title={t(`images.${kind}.name`)} onClose={onClose}>
      {failure ? <Callout tone="warning" message={t(`images.failure.${failure}`)} /> : null}
      <View>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Row
            key={source}
            icon={icon}
            title={t(`images.${source}`)}
            trailing={
              waitingOn === source ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : undefined
            }
            disabled={Boolean(waitingOn)}
            dimmed={false}
            onPress={() => pick(source)}
          />
        ))}
        {hasImage ? (
          <Row
            icon="trash-can-outline"
            tone="error"
            title={t(`images.${kind}.remove`)}
            trailing={null}
            onPress={() => closingThen(onRemove)()}
          />
        ) : null}
      </View>
      {photo ? (
        <CropStep
          kind={kind}
          photo={photo}
          onDone={closingThen(onPicked)}
          onCancel={() => setPick({})}
        />
      ) : null}
    </Sheet>
  );
}
