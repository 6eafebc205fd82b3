import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { PageBody } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { CourtTotals } from './CourtTotals';
import { DayChart } from './DayChart';
import { Figures } from './Figures';
import { useCsvDownload, useTotals } from './queries';

/** The totals for a range of dates, once for each currency that was booked in. */
export function RangeTotals({ range, now }) {
  const { t } = useTranslation();
  const query = useTotals(range);
  const download = useCsvDownload();
  const save = () => download.mutate(range);

  function inCurrency(total, { items, days }) {
    const { currency } = total;
    const own = (rows) => rows.filter((row) => row.currency === currency);
    return (
      <Fragment key={currency}>
        <Figures total={total} />
        {range.from < range.to && (
          <Section title={t('totals.byDay')}>
            <DayChart range={range} days={own(days)} currency={currency} now={now} />
          </Section>
        )}
        <Section title={t('totals.byCourt')}>
          <CourtTotals courts={own(items)} />
        </Section>
      </Fragment>
    );
  }

  return (
    <PageBody onRefresh={query.refetch}>
      <QueryState query={query}>
        {(totals) => (
          <>
            {totals.overall.map((total) => inCurrency(total, totals))}
            {totals.overall.length > 0 ? (
              <Text color="secondary">{t('totals.hint')}</Text>
            ) : (
              <EmptyState icon="chart-bar" title={t('totals.none')} hint={t('totals.noneHint')} />
            )}
            <Failure error={download.error} onRetry={save} />
            <Button
              write
              variant="secondary"
              icon="download-outline"
              title={t('totals.download')}
              busy={download.isPending}
              onPress={save}
            />
          </>
        )}
      </QueryState>
    </PageBody>
  );
}
