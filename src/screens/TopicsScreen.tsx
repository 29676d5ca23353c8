import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { TopicsSearch } from '@/components/topics/TopicsSearch';
import { useTranslate } from '@/hooks/useTranslate';

export function TopicsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame title={t('common.appName')} variant="tab">
        <TopicsSearch />
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
