import {locateCamera} from '@/engine/camera/cameraProps';
import type {Clip} from '@/engine/film/model';
import {listNearestClips} from '@/engine/film/queries';
import {useDocument} from './useEditorSession';
import {useSelectedClip, useSelectedLane} from './useSelection';
import {useSettledFrame} from './useSettledFrame';

export interface CameraSubjects {
  /** One per lane below the camera, top lane first. */
  clips: Clip[];
  /** The selected clip, when it is on one of those lanes. */
  selectedClip: Clip | undefined;
}

export function useCameraSubjects(
  laneKinds: readonly string[],
): CameraSubjects {
  const project = useDocument(state => state.project);
  const frame = useSettledFrame();
  const selectedClip = useSelectedClip();
  const selectedLane = useSelectedLane();
  const lanes = project.lanes
    .slice(0, locateCamera(project)?.laneIndex)
    .filter(lane => laneKinds.includes(lane.kind));
  return {
    clips: listNearestClips(lanes, frame),
    selectedClip:
      selectedLane && lanes.includes(selectedLane) ? selectedClip : undefined,
  };
}
