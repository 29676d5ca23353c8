import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';

interface ScreenErrorBoundaryProps {
  variant: 'tab' | 'stack';
  children: ReactNode;
}

/** Confines a render error to its screen. The tab bar or the back button stays usable. */
export function ScreenErrorBoundary({ variant, children }: ScreenErrorBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorFallback variant={variant} onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

interface ErrorFallbackProps extends Pick<ScreenErrorBoundaryProps, 'variant'> {
  onRetry: () => void;
}

function ErrorFallback({ variant, onRetry }: ErrorFallbackProps): ReactNode {
  const t = useTranslate();
  useAnnouncement(t('screenError.title'));
  return (
    <ScreenFrame title={t('common.appName')} variant={variant}>
      <ScrollView role="alert">
        <EmptyState
          icon={TriangleAlert}
          title={t('screenError.title')}
          text={t('screenError.text')}
        >
          <ActionButton label={t('screenError.retry')} icon={RotateCcw} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}
