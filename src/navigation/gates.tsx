/** Layouts that hold a screen back until what it needs is there. */

import DatabaseZap from 'lucide-react-native/icons/database-zap';
import React, { type ReactElement, type ReactNode } from 'react';
import { EmptyState, LoadingLines, Page } from '../components/common';
import { useLoadStage } from '../hooks/useLifecycle';
import { useSetting } from '../hooks/useSettings';
import { FirstRunScreen } from '../screens/FirstRunScreen';

interface GateProps {
  children: ReactNode;
}

const LoadGate = ({
  needs,
  children,
}: GateProps & { needs: 'settings' | 'everything' }): ReactNode => {
  const { stage, retry } = useLoadStage();
  if (stage === 'everything' || stage === needs) {
    return children;
  }
  return (
    <Page>
      {stage === 'settings' && <LoadingLines />}
      {stage === 'failed' && (
        <EmptyState
          icon={DatabaseZap}
          title="Your saved things could not be opened"
          message="Nothing has been changed or lost. Unlock the device, or free some space on it."
          action={{ label: 'Try again', run: retry }}
        />
      )}
    </Page>
  );
};

const EditionGate = ({ children }: GateProps): ReactNode =>
  useSetting('currentRegionId') ? children : <FirstRunScreen />;

export const afterLoading = ({ children }: GateProps): ReactElement => (
  <LoadGate needs="everything">{children}</LoadGate>
);

export const inAnEdition = ({ children }: GateProps): ReactElement => (
  <LoadGate needs="settings">
    <EditionGate>{children}</EditionGate>
  </LoadGate>
);
