import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { GroundPhoto } from './GroundPhoto';

/** A ground's photos, a swipe apart. */
export function Gallery({ photos }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const count = photos.length;
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        role="group"
        tabIndex={0}
        aria-label={t('grounds.photos', { count })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => setPage(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((url) => (
          <GroundPhoto key={url} large url={url} style={{ width, height: sizes.cover }} />
        ))}
      </ScrollView>
      {count > 1 && (
        <Badge
          icon="image-multiple-outline"
          label={t('grounds.photoCount', { number: Math.min(page + 1, count), count })}
          style={styles.count}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  count: { position: 'absolute', top: space.sm, right: space.sm, backgroundColor: colors.sheet },
});
