import type {Payload, Project} from '@/engine/film/model';
import type {CameraProps} from '@/engine/film/payloads/camera';
import type {ClipLocation} from '@/engine/film/queries';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

/** The lane kinds that can be focused on and placed in depth. */
export const SUBJECT_KINDS: readonly string[] = ['media', 'text', 'shape'];

export const DEFAULT_CAMERA_PROPS: CameraProps = {
  focalMm: 50,
  aperture: 5.6,
  focusFollow: false,
  /** 0 focuses on the origin. */
  focusDistance: 0,
  focusClipId: null,
};

export const resolveCameraProps = memoizeByIdentity(
  (payload: Payload): CameraProps => ({...DEFAULT_CAMERA_PROPS, ...payload}),
);

export const locateCamera = memoizeByIdentity(
  ({lanes}: Project): ClipLocation | null => {
    const laneIndex = lanes.findIndex(
      lane => lane.kind === 'camera' && lane.clips.length > 0,
    );
    return laneIndex < 0
      ? null
      : {
          lane: lanes[laneIndex],
          laneIndex,
          clip: lanes[laneIndex].clips[0],
          clipIndex: 0,
        };
  },
);
