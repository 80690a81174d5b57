/** Runs one map page: reads it, keeps its scene current and follows how it is doing. */

import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { WebPageHandle, WebPageProps } from '../../platform';
import type { Coordinates } from '../../rules/distance';
import { createMapLink, readMapPage } from '../../services/map/mapLink';
import type { MapMove, ZoomRoom } from '../../services/map/messages';
import { useEdition } from '../useEdition';
import { useServices } from '../useServices';
import { useUnits } from '../useWhereabouts';

export interface MapPage {
  /** Null until the page has been read. */
  web: Pick<WebPageProps, 'ref' | 'html' | 'onMessage'> | null;
  /** Null until the map is drawn. */
  room: ZoomRoom | null;
  failed: boolean;
  move(move: MapMove): void;
  retry(): void;
}

export const useMapPage = (
  { lat, lon }: Coordinates,
  reader: Coordinates | null,
): MapPage => {
  const { mapTiles } = useServices().device;
  const { colors } = useEdition();
  const units = useUnits();
  const ref = useRef<WebPageHandle>(null);
  const [outcome, setOutcome] = useState<ZoomRoom | 'failed' | null>(null);
  const [request, setRequest] = useState<{ move: MapMove }>();

  const page = useQuery({
    queryKey: ['map page'],
    queryFn: () => readMapPage(mapTiles),
    staleTime: 'static',
  });
  const link = useMemo(
    () =>
      createMapLink({
        mapTiles,
        post: message => ref.current?.postMessage(message),
        onDrawn: setOutcome,
        onFailure: () => setOutcome('failed'),
      }),
    [mapTiles],
  );

  useEffect(() => {
    const { paper, ink, primary, pencil } = colors;
    const inks = { paper, ink, water: primary, pin: pencil, reader: primary };
    link.show({ pin: { lat, lon }, reader, units, inks });
  }, [colors, lat, link, lon, reader, units]);

  // After the scene, so that a move can take in a position that was found just now.
  useEffect(() => request && link.move(request.move), [link, request]);

  return {
    web: page.data ? { ref, html: page.data, onMessage: link.hear } : null,
    room: outcome === 'failed' ? null : outcome,
    failed: outcome === 'failed' || page.isError,
    move: move => setRequest({ move }),
    retry: () => {
      setOutcome(null);
      page.refetch();
    },
  };
};
