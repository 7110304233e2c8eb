import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeClip} from '@/components/Editor/clipLabels';
import {ColorPicker} from '@/components/Editor/panels/ColorPicker';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {
  PanelColumns,
  PanelSection,
} from '@/components/Editor/panels/PanelColumns';
import {PanelTitleBar} from '@/components/Editor/panels/PanelTitleBar';
import {PayloadSlider} from '@/components/Editor/panels/PayloadSlider';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {PressableView} from '@/components/ui/PressableView';
import {setPayloadFields} from '@/engine/edits/update';
import type {Clip} from '@/engine/film/model';
import {
  OVERLAY_RANGES,
  resolveOverlayProps,
  type OverlaySetting,
} from '@/engine/overlays/overlayProps';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';

export type OverlayView = 'settings' | 'color' | 'add' | 'change';

const SLIDERS = {
  intensity: {label: 'Intensity'},
  tempo: {
    label: 'Tempo',
    step: 0.05,
    isLogarithmic: true,
    formatValue: (tempo: number) => `${tempo}×`,
  },
  size: {
    label: 'Size',
    step: 5,
    isLogarithmic: true,
    formatValue: (size: number) => `${size}%`,
  },
};

function OverlaySlider({
  clip,
  setting,
}: {
  clip: Clip;
  setting: OverlaySetting;
}): ReactElement {
  return (
    <PayloadSlider
      clipId={clip.id}
      field={setting}
      value={resolveOverlayProps(clip.payload)[setting]}
      {...OVERLAY_RANGES[setting]}
      {...SLIDERS[setting]}
    />
  );
}

export function OverlayColorEditor({
  clip,
  onDone,
}: {
  clip: Clip;
  onDone: () => void;
}): ReactElement {
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  return (
    <>
      <PanelTitleBar title="Colour" onDone={onDone} />
      <PanelBody>
        <PanelSection>
          <ColorPicker
            label="Overlay colour"
            value={resolveOverlayProps(clip.payload).color}
            onChange={color =>
              previewEdit(project =>
                setPayloadFields(project, clip.id, {color}),
              )
            }
            onCommit={commitDraft}
          />
        </PanelSection>
      </PanelBody>
    </>
  );
}

export function OverlayInspector({
  clip,
  onOpenView,
}: {
  clip: Clip;
  onOpenView: (view: OverlayView) => void;
}): ReactElement {
  const {colors} = useAppTheme();
  const {color} = resolveOverlayProps(clip.payload);
  return (
    <PanelBody>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="row"
          numberOfLines={1}
          style={styles.fill}>
          {describeClip(clip, [])}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label="Change overlay"
          onPress={() => onOpenView('change')}
        />
        <IconButton
          icon="plus"
          label="Add overlay"
          onPress={() => onOpenView('add')}
        />
      </View>
      <PanelSection>
        <PanelColumns>
          <View>
            <AppText aria-hidden variant="panelLabel" color="muted">
              Colour
            </AppText>
            <PressableView
              aria-label={`Colour: ${color}`}
              onPress={() => onOpenView('color')}
              style={styles.colorButton}>
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: color, borderColor: colors.track},
                ]}
              />
              <AppText variant="time" style={styles.fill}>
                {color.toUpperCase()}
              </AppText>
              <Icon name="chevron-right" size={16} color="muted" />
            </PressableView>
          </View>
          <OverlaySlider clip={clip} setting="intensity" />
        </PanelColumns>
        <PanelColumns>
          <OverlaySlider clip={clip} setting="tempo" />
          <OverlaySlider clip={clip} setting="size" />
        </PanelColumns>
      </PanelSection>
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  fill: {flex: 1},
  colorButton: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  swatch: {width: 32, height: 32, borderWidth: 1, borderRadius: RADIUS.pill},
});
