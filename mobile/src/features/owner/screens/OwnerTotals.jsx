import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERIODS, rangeOf } from '#rules/totals.js';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { Tabs } from '../../../components/Tabs';
import { space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { dateOf } from '../../grounds/days';
import { OwnersOnly } from '../components/OwnersOnly';
import { DayBar } from '../day/DayBar';
import { RangeTotals } from '../totals/RangeTotals';

export function OwnerTotals() {
  const { t } = useTranslation();
  const now = useNow();
  const [period, setPeriod] = useState('week');
  const [chosen, setDate] = useState(null);
  const date = chosen ?? dateOf(now);
  const range = rangeOf(period, date);
  return (
    <Page scroll={false} header={<Header back title={t('totals.title')} />}>
      <OwnersOnly>
        <View style={styles.choices}>
          <Tabs
            options={PERIODS.map((value) => ({ value, label: t(`totals.period.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
          <DayBar period={period} date={date} now={now} onChange={setDate} />
        </View>
        <RangeTotals key={`${period} ${range.from}`} range={range} now={now} />
      </OwnersOnly>
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: { paddingBottom: space.sm },
});
