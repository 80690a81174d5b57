/** Whose work is in the app. A tap opens the licence. */

import React, { type ReactElement, useState } from 'react';
import notices from '../../assets/notices.json';
import { useLastPresent } from '../../hooks/useLastPresent';
import { LeaderRow, Section, Sheet, Type } from '../common';

export const Credits = (): ReactElement => {
  const [open, setOpen] = useState<{ name: string; text: string } | null>(null);
  const shown = useLastPresent(open);
  return (
    <>
      {Object.entries(notices).map(([title, credits]) => (
        <Section key={title} title={title}>
          {credits.map(credit => (
            <LeaderRow
              key={credit.name}
              label={credit.name}
              onPress={() => setOpen(credit)}
            >
              <Type as="aside" tone="faded">
                {credit.licence}
              </Type>
            </LeaderRow>
          ))}
        </Section>
      ))}
      <Sheet
        visible={open !== null}
        title={shown?.name ?? ''}
        onClose={() => setOpen(null)}
      >
        <Type as="smallText" selectable>
          {shown?.text}
        </Type>
      </Sheet>
    </>
  );
};
