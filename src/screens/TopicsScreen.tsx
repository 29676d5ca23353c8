import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SearchField } from '@/components/shared/SearchField';
import { EquationOffer } from '@/components/topics/EquationOffer';
import { SearchResults } from '@/components/topics/SearchResults';
import { TopicsOverview } from '@/components/topics/TopicsOverview';
import { useTopicsSearch } from '@/hooks/useTopicsSearch';
import { SPACING } from '@/theme';

export function TopicsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { result, solveEquation } = useTopicsSearch(query);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame title={t('common.appName')} variant="tab">
        <SearchField
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={solveEquation}
          style={styles.searchField}
        />
        {result.kind === 'blank' && <TopicsOverview />}
        {result.kind === 'solvers' && (
          <SearchResults solverIds={result.solverIds} onClearQuery={() => setQuery('')} />
        )}
        {result.kind === 'equation' && (
          <EquationOffer request={result.request} onSolve={solveEquation} />
        )}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  searchField: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
});
