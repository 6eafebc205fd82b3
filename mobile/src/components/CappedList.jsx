import { Children, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button } from './Button';

const FIRST_ROWS = 20;

/** Plain rows in a page or sheet: the first 20 of `items`, and the rest after "See all". */
export function CappedList({ items, renderItem, gap = space.sm }) {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  if (items.length === 0) return null;
  const shown = isWhole ? items : items.slice(0, FIRST_ROWS);
  return (
    <View style={{ gap }}>
      <View role="list" style={{ gap }}>
        {Children.map(shown.map(renderItem), (row) => (
          <View role="listitem">{row}</View>
        ))}
      </View>
      {shown.length < items.length && (
        <Button
          compact
          variant="secondary"
          title={t('common.seeAll', { number: items.length })}
          onPress={() => setWhole(true)}
          style={styles.seeAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ seeAll: { marginVertical: space.sm } });
