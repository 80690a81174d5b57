/** Mounts the providers around the paper. Every entry point mounts this. */

import { QueryClientProvider } from '@tanstack/react-query';
import React, { type ReactElement, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CloudSheets } from './src/components/cloud/CloudSheets';
import { QuestionSheet, ToastBar } from './src/components/common';
import { UpgradeSheet } from './src/components/upgrade/UpgradeSheet';
import { EditionProvider } from './src/contexts/EditionContext';
import { type HandedIn, HandedInContext } from './src/contexts/HandedInContext';
import { useLifecycle } from './src/hooks/useLifecycle';
import { Routes } from './src/navigation/Routes';
import { MisprintScreen } from './src/screens/MisprintScreen';

interface AppProps extends HandedIn {
  /** For a renderer that does not apply the reader's text size by itself. */
  typeScale?: number;
}

export const App = ({
  services,
  views,
  typeScale = 1,
}: AppProps): ReactElement => {
  const handedIn = useMemo(() => ({ services, views }), [services, views]);
  const [recovered, setRecovered] = useState(false);
  useLifecycle(services);
  const report = (error: unknown): void =>
    services.device.crashReporter?.report(
      error instanceof Error
        ? error
        : new Error('A value that is not an Error was thrown'),
    );

  return (
    <HandedInContext value={handedIn}>
      <QueryClientProvider client={services.queries}>
        <EditionProvider typeScale={typeScale}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ErrorBoundary
                FallbackComponent={MisprintScreen}
                onError={report}
                onReset={() => setRecovered(true)}
              >
                <Routes atFrontPage={recovered} />
                <UpgradeSheet />
                <CloudSheets />
                <QuestionSheet />
                <ToastBar />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </EditionProvider>
      </QueryClientProvider>
    </HandedInContext>
  );
};
