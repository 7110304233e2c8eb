import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyframeControls} from '@/components/Editor/panels/KeyframeControls';
import {PanelInset} from '@/components/Editor/panels/PanelBody';
import {PropertySlider} from '@/components/Editor/panels/PropertySlider';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {AppText} from '@/components/ui/AppText';
import {Chip} from '@/components/ui/Chip';
import {ChipRow, type Choice} from '@/components/ui/ChipRow';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import type {Edit} from '@/engine/edits/applyEdit';
import {
  findSegment,
  setSegmentEasing,
  type Segment,
} from '@/engine/edits/keyframes';
import {updateClip} from '@/engine/edits/update';
import {getTrack} from '@/engine/film/animation';
import type {Easing} from '@/engine/film/constants';
import {getEasingCurve, type BezierCurve} from '@/engine/film/easing';
import type {Clip} from '@/engine/film/model';
import {framesToMs} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {SPACING} from '@/theme/metrics';
import {formatTimecode} from '@/utils/format';
import {CurveEditor} from './CurveEditor';
import {PROPERTY_GROUPS} from './propertyGroups';

const ANIMATABLE_KINDS = ['media', 'text', 'shape', 'overlay'];
const LINEAR_CURVE: BezierCurve = [0.25, 0.25, 0.75, 0.75];

const EASING_CHOICES: Choice<Easing>[] = [
  {value: 'linear', label: 'Linear'},
  {value: 'easeIn', label: 'Ease in'},
  {value: 'easeOut', label: 'Ease out'},
  {value: 'easeInOut', label: 'Ease in-out'},
  {value: 'hold', label: 'Hold'},
];

/** The next step, or the span that the easing applies to. */
function describeSegment(
  clip: Clip,
  segment: Segment | undefined,
  fps: number,
): string {
  if (!segment?.right) {
    return segment ? 'Scrub, then edit the value' : 'Set a keyframe to animate';
  }
  const [start, end] = [segment.left, segment.right].map(({frame}) =>
    formatTimecode(framesToMs(Math.max(0, clip.startFrame + frame), fps)),
  );
  return `Easing ${start} to\u00a0${end}`;
}

export function AnimatePanel(): ReactElement {
  const {documentStore, player} = useEditorSession();
  const {commitEdit, previewEdit, commitDraft} = documentStore.getState();
  const fps = useDocument(state => state.project.fps);
  const clip = useSelectedClip();
  const playheadFrame = useSettledFrame();
  const [groupIndex, setGroupIndex] = useState(0);
  const [curveClipId, setCurveClipId] = useState<string | null>(null);
  if (!clip || !ANIMATABLE_KINDS.includes(clip.kind)) {
    return (
      <SelectLayerPrompt
        icon="diamond"
        message="Select a layer to animate it."
        laneKinds={ANIMATABLE_KINDS}
      />
    );
  }
  const {sliders} = PROPERTY_GROUPS[groupIndex];
  const properties = sliders.map(slider => slider.property);
  const segment = properties
    .map(property =>
      findSegment(clip, property, playheadFrame - clip.startFrame),
    )
    .find(Boolean);

  const createEasingEdit =
    (easing: Easing, curve?: BezierCurve): Edit =>
    project =>
      updateClip(project, clip.id, current =>
        setSegmentEasing(
          current,
          properties,
          player.getFrame() - clip.startFrame,
          {easing, curve},
        ),
      );

  if (segment && curveClipId === clip.id) {
    return (
      <CurveEditor
        curve={getEasingCurve(segment.left) ?? LINEAR_CURVE}
        onChange={curve => previewEdit(createEasingEdit('custom', curve))}
        onCommit={commitDraft}
        onDone={() => setCurveClipId(null)}
      />
    );
  }
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.body}>
      <ChipRow
        role="tab"
        label="Property"
        choices={PROPERTY_GROUPS.map((group, index) => ({
          value: index,
          label: group.label,
          isModified: group.sliders.some(
            ({property}) => getTrack(clip, property).length > 0,
          ),
        }))}
        selectedValue={groupIndex}
        onSelect={setGroupIndex}
      />
      <View style={styles.sliders}>
        {sliders.map(slider => (
          <PropertySlider key={slider.property} clip={clip} {...slider} />
        ))}
      </View>
      <View style={styles.keyframeRow}>
        <AppText
          variant="caption"
          color="muted"

          style={styles.side}>
          {describeSegment(clip, segment, fps)}
        </AppText>
        <KeyframeControls clip={clip} properties={properties} />
        <View style={[styles.side, styles.trailing]}>
          <Chip
            icon="curve"
            label="Curve"
            isSelected={segment?.left.easing === 'custom'}
            disabled={!segment}
            onPress={() => setCurveClipId(clip.id)}
          />
        </View>
      </View>
      <PanelInset>
        <SegmentedControl
          sizesToLabels
          label="Easing"
          choices={EASING_CHOICES.map(choice => ({
            ...choice,
            isDisabled: !segment,
          }))}
          selectedValue={segment?.left.easing}
          onSelect={easing => commitEdit(createEasingEdit(easing))}
        />
      </PanelInset>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // No gaps, so that a short screen still shows the last row.
  body: {flexGrow: 1, paddingBottom: SPACING.sm},
  sliders: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  keyframeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  side: {flex: 1},
  trailing: {alignItems: 'flex-end'},
});
