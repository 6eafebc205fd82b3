import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space, TIGHT_TEXT_SCALE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** With `back`, a detail screen's centred title; without, a tab's large one. `actions` is a node. */
export function Header({ title, overline, back, actions }) {
  return (
    <View style={styles.header}>
      {back && <BackButton />}
      <View style={styles.titles}>
        {overline ? (
          <Text variant="overline" color="accent" center={back} numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={back ? 'title' : 'headline'}
          level={1}
          center={back}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {title}
        </Text>
      </View>
      <View style={[styles.actions, back && styles.balance]}>{actions}</View>
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.row + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  balance: { minWidth: sizes.target },
});
