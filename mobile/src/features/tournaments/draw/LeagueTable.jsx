import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasLeft } from '#rules/fixtures.js';
import { TABLE_COLUMNS, figureOf } from '#rules/standings.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE, colors, sizes, space } from '../../../theme/tokens';

const widthOf = (column) =>
  ['difference', 'points'].includes(column) ? styles.wide : styles.narrow;

const Cell = (props) => (
  <Text
    role="cell"
    variant="caption"
    color="secondary"
    maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
    {...props}
  />
);

export function LeagueTable({ tournament }) {
  const { t } = useTranslation();
  return (
    <>
      <Card role="table" aria-label={t('draws.tabs.league')} style={styles.table}>
        <View role="row" style={styles.row}>
          <Cell role="columnheader" style={styles.name}>
            {t('terms.table.side')}
          </Cell>
          {TABLE_COLUMNS.map((column) => (
            <Cell
              key={column}
              role="columnheader"
              aria-label={t(`terms.table.${column}`)}
              style={widthOf(column)}
            >
              {t(`terms.tableShort.${column}`)}
            </Cell>
          ))}
        </View>
        {tournament.table.map((row, index) => (
          <View key={row.entryId} role="row" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={styles.side}>
              <Cell role="none" style={styles.place}>
                {index + 1}
              </Cell>
              <View style={styles.name}>
                <Text variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                  {row.name}
                </Text>
                {hasLeft(tournament, row) && <Cell role="none">{t('terms.withdrawn')}</Cell>}
              </View>
            </View>
            {TABLE_COLUMNS.map((column) => (
              <Cell
                key={column}
                style={widthOf(column)}
                {...(column === 'points' && { variant: 'label', color: 'accent' })}
              >
                {figureOf(row, column)}
              </Cell>
            ))}
          </View>
        ))}
      </Card>
      <Text variant="caption" color="secondary">
        {t('draws.tableHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: 0, paddingHorizontal: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  ruled: { borderTopWidth: sizes.hairline, borderColor: colors.line },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  place: { width: sizes.figure.narrow },
  name: { flex: 1 },
  narrow: { width: sizes.figure.narrow, textAlign: 'center' },
  wide: { width: sizes.figure.wide, textAlign: 'center' },
});
