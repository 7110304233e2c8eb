import type {ViewStyle} from 'react-native';
import {useAnimatedStyle, type AnimatedStyle} from 'react-native-reanimated';
import {getContentOriginFrame} from '@/engine/edits/clipSpan';
import type {Asset, Clip} from '@/engine/film/model';
import {findClip} from '@/engine/film/queries';
import {getEndFrame, msToFrames} from '@/engine/film/time';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useTimelineValues, type FrameSpan} from './timelineValues';
import {getDraftKey} from './useDraftSpans';
import type {FrameWindow} from './useVisibleWindow';

/** A dragged clip updates its content each time that it has moved by this much. */
const DRAG_STEP_PT = 200;

interface ContentWindow {
  /** The frames that need drawing, counted from the content's origin. */
  span: FrameSpan;
  /** Puts a child of the clip's view at the content's origin. */
  originStyle: AnimatedStyle<ViewStyle>;
}

/** The part of a clip's footage or sound that is on or near the screen. */
export function useContentWindow(
  clip: Clip,
  asset: Asset,
  isSelected: boolean,
  frameWindow: FrameWindow,
): ContentWindow {
  const {pointsPerFrame, draftSpans} = useTimelineValues();
  const fps = useDocument(state => state.project.fps);
  const originFrame = getContentOriginFrame(clip, fps);
  const dragStepFrames = DRAG_STEP_PT / frameWindow.pointsPerFrame;
  const dragStepCount = useDocument(({draft}) => {
    const dragged = (isSelected && draft && findClip(draft, clip.id)) || clip;
    // Adding 0 converts -0 to 0.
    return (
      Math.round(
        (getContentOriginFrame(dragged, fps) - originFrame) / dragStepFrames,
      ) + 0
    );
  });

  const clipKey = getDraftKey('clip', clip.id);
  const originKey = getDraftKey('contentOrigin', clip.id);
  const {startFrame} = clip;
  const originStyle = useAnimatedStyle(() => {
    const spans = draftSpans.get();
    const viewFrame = Math.max(
      spans[clipKey]?.startFrame ?? startFrame,
      frameWindow.startFrame,
    );
    const shownOrigin = spans[originKey]?.startFrame ?? originFrame;
    return {left: (shownOrigin - viewFrame) * pointsPerFrame.get()};
  });

  // A selected clip also draws the content that a trim can reveal.
  const [minFrame, maxFrame] = isSelected
    ? [0, msToFrames(asset.durationMs ?? Infinity, fps) / clip.speed]
    : [clip.startFrame - originFrame, getEndFrame(clip) - originFrame];
  const windowOffset = originFrame + dragStepCount * dragStepFrames;
  const span = {
    startFrame: Math.max(minFrame, frameWindow.startFrame - windowOffset),
    endFrame: Math.min(maxFrame, frameWindow.endFrame - windowOffset),
  };
  return {span, originStyle};
}
