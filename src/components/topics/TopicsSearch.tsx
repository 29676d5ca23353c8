import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IssueNotice } from '@/components/mathField/IssueNotice';
import { SearchField } from '@/components/shared/SearchField';
import { useTopicsSearch } from '@/hooks/topics/useTopicsSearch';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACING } from '@/theme';
import { EquationOffer } from './EquationOffer';
import { SearchResults } from './SearchResults';
import { TopicsOverview } from './TopicsOverview';

/** The search field, above its results or, while it is blank, the overview. */
export function TopicsSearch(): ReactNode {
  const t = useTranslate();
  const { query, setQuery, result, issue, prepareIndex, submitQuery } = useTopicsSearch();
  return (
    <>
      <SearchField
        label={t('search.label')}
        value={query}
        onChangeText={setQuery}
        onFocus={prepareIndex}
        onSubmitEditing={submitQuery}
        style={styles.searchField}
      />
      {issue && (
        <View style={styles.issue}>
          <IssueNotice issue={issue} text={query} onChangeText={setQuery} />
        </View>
      )}
      {result.kind === 'blank' && <TopicsOverview />}
      {result.kind === 'topics' && (
        <SearchResults
          conversion={result.conversion}
          solverIds={result.solverIds}
          onChangeQuery={setQuery}
        />
      )}
      {result.kind === 'equation' && (
        <EquationOffer
          request={result.request}
          refusal={result.isComplete && !issue ? result.issue?.message : undefined}
          onSolve={submitQuery}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  issue: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  searchField: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
});
