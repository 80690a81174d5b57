/** Taking photos for a draft. */

import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef, useState } from 'react';
import type {
  RawPhoto,
  ViewfinderHandle,
  ViewfinderProps,
  ViewfinderStatus,
} from '../../platform';
import { useServices } from '../useServices';

interface CameraControls {
  viewfinder: Pick<ViewfinderProps, 'facing' | 'onStatus'> & {
    ref: RefObject<ViewfinderHandle | null>;
  };
  status: ViewfinderStatus;
  capturing: boolean;
  capture(): void;
  turnAround(): void;
  openSettings(): void;
}

export const useCamera = (
  onPhoto: (photo: RawPhoto) => void,
): CameraControls => {
  const { device, prompts } = useServices();
  const ref = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [status, onStatus] = useState<ViewfinderStatus>('starting');
  const complain = (message: string): void =>
    prompts.toast({ tone: 'error', message });

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      device.haptics.tick();
      const photo = await ref.current?.capture();
      if (photo) {
        onPhoto(photo);
      }
    },
    onError: () => complain('The photo was not taken. Try again.'),
  });

  return {
    viewfinder: { ref, facing, onStatus },
    status,
    capturing: isPending,
    capture: () => mutate(),
    turnAround: () => setFacing(facing === 'back' ? 'front' : 'back'),
    openSettings: () =>
      device.otherApps
        .openSettings()
        .catch(() => complain('Allow the camera in your device’s settings.')),
  };
};
