import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';

/** The `rows` of a `useNameList`, each with its tick and any reason to leave it out. */
export function NamePreview({ rows, onToggle }) {
  const { t } = useTranslation();
  const count = rows.filter(({ ticked }) => ticked).length;
  const reasonOf = ({ doubt, member }) =>
    doubt && t(`rosters.names.doubt.${doubt}`, { name: member?.displayName, max: MAX_LENGTH.name });
  return (
    <View style={{ gap: space.sm }}>
      <Text variant="label" color="secondary" aria-live="polite">
        {t('rosters.names.ticked', { count, total: rows.length })}
      </Text>
      <Card variant="rows">
        {rows.map((row) => (
          <Row
            key={row.key}
            role="checkbox"
            aria-checked={row.ticked}
            title={row.name}
            subtitle={reasonOf(row)}
            disabled={row.doubt === 'tooLong'}
            onPress={() => onToggle(row)}
            trailing={
              <Icon
                name={row.ticked ? 'check-circle' : 'checkbox-blank-circle-outline'}
                size={sizes.icon.lg}
                color={row.ticked ? colors.accent : colors.muted}
              />
            }
          />
        ))}
      </Card>
    </View>
  );
}
