import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { services } from '@/services/device/services';

import { Notice } from './Notice';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="book-alert-outline"
      title={t('common.crash.title')}
      text={t('common.crash.text')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => services().crashReports.report(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
