import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { space } from '../../../theme/tokens';
import { dragged, isSameCrop, zoomed } from '../crop';

const ZOOM_STEP = 1.25;
const MOVE_STEP = 0.1;

const zoom = (factor) => (crop, range) => zoomed(crop, range, factor);
const move = (x, y) => (crop) => dragged(crop, { x: x * MOVE_STEP, y: y * MOVE_STEP });

const GROUPS = [
  [
    { name: 'zoomOut', icon: 'magnify-minus-outline', change: zoom(1 / ZOOM_STEP) },
    { name: 'zoomIn', icon: 'magnify-plus-outline', change: zoom(ZOOM_STEP) },
  ],
  [
    { name: 'left', icon: 'arrow-left', change: move(-1, 0) },
    { name: 'up', icon: 'arrow-up', change: move(0, -1) },
    { name: 'down', icon: 'arrow-down', change: move(0, 1) },
    { name: 'right', icon: 'arrow-right', change: move(1, 0) },
  ],
];

/** Buttons for all that fingers can do. One that would change nothing is disabled. */
export function CropControls({ crop, range, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      {GROUPS.map((group) => (
        <View key={group[0].name} style={styles.group}>
          {group.map(({ name, icon, change }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`images.${name}`)}
              disabled={isSameCrop(crop, change(crop, range))}
              onPress={() => onChange((current) => change(current, range))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: space.xs },
});
