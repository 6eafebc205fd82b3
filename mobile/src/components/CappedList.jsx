import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button } from './Button';

const FIRST_ROWS = 20;

/** Plain rows in a page: the first 20 of `items`, and the rest after "See all". */
export function CappedList({ items, renderItem }) {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole ? items : items.slice(0, FIRST_ROWS);
  return (
    <View style={styles.list}>
      {shown.map(renderItem)}
      {shown.length < items.length && (
        <Button
          compact
          variant="secondary"
          title={t('common.seeAll', { number: items.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
