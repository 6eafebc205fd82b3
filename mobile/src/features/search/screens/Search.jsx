import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { SEARCH_KINDS } from '#rules/schemas/search.js';
import { charCount } from '#rules/text.js';
import { problemText } from '../../../api/errors';
import { EmptyState } from '../../../components/EmptyState';
import { TextField, VERBATIM } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { Tabs } from '../../../components/Tabs';
import { sizes, space } from '../../../theme/tokens';
import { useDebounced } from '../../../utils/useDebounced';
import { Result, ResultGroup } from '../components/Result';
import { SearchFilters } from '../components/SearchFilters';
import { useSearch } from '../queries';

const NOTHING_ASKED = { data: [], refetch: async () => {} };
const TOO_LONG = problem('too_long', { max: MAX_LENGTH.name });

export function Search() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState({});
  const [kind, setKind] = useState(null);
  const q = useDebounced(typed.trim());
  const isTooLong = charCount(q) > MAX_LENGTH.name;
  const isFiltered = Object.values(filters).some(Boolean);
  const isAsking = !isTooLong && (isFiltered || q !== '');
  const query = useSearch(kind, { ...filters, q: q || null }, isAsking);

  const controls = (
    <View>
      <SearchFilters filters={filters} onChange={setFilters} />
      <Tabs
        options={[null, ...SEARCH_KINDS].map((value) => ({
          value,
          label: t(`search.kind.${value ?? 'all'}`),
        }))}
        value={kind}
        onChange={setKind}
      />
    </View>
  );
  const empty = isAsking ? (
    <EmptyState
      icon="magnify-close"
      title={t(`search.none.${kind ?? 'all'}`)}
      hint={t('search.noneHint')}
      action={isFiltered && { title: t('search.clearFilters'), onPress: () => setFilters({}) }}
    />
  ) : (
    <EmptyState icon="magnify" title={t('search.start')} hint={t('search.startHint')} />
  );
  return (
    <Page scroll={false} header={<Header back title={t('search.title')} />}>
      <TextField
        autoFocus
        hideLabel
        label={t('search.label')}
        icon="magnify"
        placeholder={t('search.example')}
        value={typed}
        onChangeText={setTyped}
        error={isTooLong ? problemText(TOO_LONG) : undefined}
        enterKeyHint="search"
        autoComplete="off"
        style={styles.field}
        {...VERBATIM}
      />
      <PagedList
        key={kind}
        query={isAsking ? query : NOTHING_ASKED}
        header={controls}
        empty={empty}
        renderItem={(item) =>
          kind ? <Result kind={kind} item={item} /> : <ResultGroup group={item} onMore={setKind} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: sizes.gutter, marginBottom: space.xs },
});
