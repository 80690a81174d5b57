/** What can be done with a saved search, and the sheets that do it. */

import Bell from 'lucide-react-native/icons/bell';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import React, { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { SavedSearch } from '../../../contract';
import { useSearchActions } from '../../hooks/searches/useSearchActions';
import { useLastPresent } from '../../hooks/useLastPresent';
import { MenuRow, Sheet, SwitchRow } from '../common';
import { EditSearchSheet } from './EditSearchSheet';
import { NameSheet } from './NameSheet';

type Step = 'menu' | 'rename' | 'edit';

interface SearchMenuProps {
  /** Undefined closes the menu. */
  search: SavedSearch | undefined;
  onClose(): void;
}

export const SearchMenu = ({
  search: chosen,
  onClose,
}: SearchMenuProps): ReactElement | null => {
  const search = useLastPresent(chosen ?? null);
  const actions = useSearchActions();
  // Each visit to a form starts it afresh.
  const [{ step, visit }, setPlace] = useState({
    step: 'menu' as Step,
    visit: 0,
  });
  const goTo = (next: Step): void => setPlace({ step: next, visit: visit + 1 });
  const shown = chosen && step;
  if (!chosen && step !== 'menu') {
    setPlace({ step: 'menu', visit });
  }

  return (
    search && (
      <>
        <Sheet visible={shown === 'menu'} title={search.name} onClose={onClose}>
          <View>
            <SwitchRow
              icon={Bell}
              label="Alert me to new ads"
              value={search.alertsOn}
              onChange={alertsOn => actions.change(search.id, { alertsOn })}
            />
            <MenuRow
              icon={PencilLine}
              label="Rename"
              onPress={() => goTo('rename')}
            />
            <MenuRow
              icon={SlidersHorizontal}
              label="Edit search"
              onPress={() => goTo('edit')}
            />
            <MenuRow
              icon={Trash}
              label="Delete"
              destructive
              onPress={() => {
                onClose();
                actions.remove(search);
              }}
            />
          </View>
        </Sheet>
        <Fragment key={visit}>
          <NameSheet
            visible={shown === 'rename'}
            title="Rename search"
            name={search.name}
            onSave={name => actions.change(search.id, { name })}
            onClose={onClose}
          />
          <EditSearchSheet
            visible={shown === 'edit'}
            search={search}
            onClose={onClose}
          />
        </Fragment>
      </>
    )
  );
};
