import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { loadServices, memoryDevice } from '../../../test/support/memoryDevice';
import { HandedInContext } from '../../contexts/HandedInContext';
import { useMarking } from '../../hooks/useMarking';
import { AdBlock } from './AdBlock';

const postedAt = '2026-05-01T10:00:00Z';
const desk = {
  id: '1',
  regionId: 'sfbay',
  categoryCode: 'furniture',
  title: 'Oak desk',
  price: 90,
  currency: 'USD',
  body: '',
  attributes: [],
  imageUrls: [],
  lat: null,
  lon: null,
  neighborhood: 'Mission',
  postedAt,
  updatedAt: postedAt,
  url: 'https://example.com/1',
  removed: false,
};

const Desk = () => (
  <AdBlock
    listing={desk}
    smart
    now={Date.parse(postedAt)}
    onToggle={useMarking().toggle}
  />
);

test('an ad is one screen-reader element that speaks its state and offers both marks, each with a tick', async () => {
  const haptics = { tick: jest.fn() };
  const services = await loadServices(
    memoryDevice({ haptics }),
    'https://example.com',
  );
  render(
    <HandedInContext value={{ services }}>
      <Desk />
    </HandedInContext>,
  );
  const ad = screen.getByRole('button');
  const choose = label => {
    const { name } = ad.props.accessibilityActions.find(
      action => action.label === label,
    );
    fireEvent(ad, 'accessibilityAction', { nativeEvent: { actionName: name } });
  };
  expect(ad).toHaveAccessibleName('Oak desk. $90. Mission. just now');

  choose('Favorite');
  expect(ad).toHaveAccessibleName(/\. Favorite$/);
  choose('Cross off');
  expect(ad).toHaveAccessibleName(/\. Crossed off$/);
  choose('Undo cross-off');
  expect(ad).toHaveAccessibleName(/just now$/);
  expect(haptics.tick).toHaveBeenCalledTimes(2);
});
