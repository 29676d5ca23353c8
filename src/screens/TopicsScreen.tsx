import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { IssueNotice } from '@/components/input/IssueNotice';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SearchField } from '@/components/shared/SearchField';
import { EquationOffer } from '@/components/topics/EquationOffer';
import { SearchResults } from '@/components/topics/SearchResults';
import { TopicsOverview } from '@/components/topics/TopicsOverview';
import { useTopicsSearch } from '@/hooks/useTopicsSearch';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACING } from '@/theme';

export function TopicsScreen(): ReactNode {
  const t = useTranslate();
  const { query, setQuery, result, issue, prepareIndex, submitQuery } = useTopicsSearch();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame title={t('common.appName')} variant="tab">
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
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  issue: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  searchField: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
});
