/** What a search looks for, and where. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { SearchTerms } from '../../../contract';
import { useTermsInWords } from '../../hooks/searches/useSavedSearches';
import { makeStyles } from '../../hooks/useEdition';
import { withDots } from '../../rules/printedAd';
import { Type } from '../common';

export const TermsLines = ({ terms }: { terms: SearchTerms }): ReactElement => {
  const { categoryName, filters, regionNames } = useTermsInWords(terms);
  return (
    <View>
      <Type numberOfLines={4} style={useStyles().summary}>
        {withDots(categoryName, terms.query && `“${terms.query}”`, filters)}
      </Type>
      <Type as="aside" tone="faded">
        {withDots(...regionNames)}
      </Type>
    </View>
  );
};

const useStyles = makeStyles(() => ({
  summary: { fontSize: 14, lineHeight: 20 },
}));
