import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { Tabs } from '../../../components/Tabs';
import { MyGrounds } from '../components/MyGrounds';
import { MyTournaments } from '../components/MyTournaments';
import { OwnersOnly } from '../components/OwnersOnly';
import { DaySheet } from '../day/DaySheet';
import { useMyGrounds } from '../queries';

const PARTS = { bookings: DaySheet, grounds: MyGrounds, tournaments: MyTournaments };
const TABS = Object.keys(PARTS);

export function OwnerConsole({ navigation, route }) {
  const { t } = useTranslation();
  const groundCount = useMyGrounds().data?.length;
  // With no ground there can be no bookings, so a new owner starts by listing one.
  const start = groundCount === 0 ? 'grounds' : 'bookings';
  const tab = TABS.includes(route.params?.tab) ? route.params.tab : start;
  const Part = PARTS[tab];
  const totals = groundCount > 0 && (
    <IconButton
      icon="chart-bar"
      label={t('totals.title')}
      onPress={() => navigation.navigate('OwnerTotals')}
    />
  );
  return (
    <Page scroll={false} header={<Header back title={t('owner.title')} actions={totals} />}>
      <OwnersOnly>
        <Tabs
          options={TABS.map((value) => ({ value, label: t(`owner.tab.${value}`) }))}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
        <Part />
      </OwnersOnly>
    </Page>
  );
}
