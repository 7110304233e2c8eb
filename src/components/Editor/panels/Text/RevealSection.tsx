import {useCallback, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import type {Choice} from '@/components/ui/ChipRow';
import {IconButton} from '@/components/ui/IconButton';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import type {RevealUnit, TextProps} from '@/engine/film/payloads/text';
import {isRevealed} from '@/engine/text/presets';
import {findFittedStaggerMs} from '@/engine/text/scene/timing';
import {getTextLook} from '@/engine/text/presets';
import {getLookProps, resolveTextProps} from '@/engine/text/textProps';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {useServices} from '@/hooks/useAppContext';
import {useAsyncValue} from '@/hooks/useAsyncValue';
import {measureText} from '@/services/render/textPreviews';
import {SPACING} from '@/theme/metrics';
import type {SectionProps} from './sectionProps';
import {SectionRow} from './SectionRow';
import {TextSlider} from './TextSlider';

const REVEAL_UNITS: Choice<RevealUnit>[] = [
  {value: 'none', label: 'None'},
  {value: 'letter', label: 'Letter'},
  {value: 'word', label: 'Word'},
  {value: 'line', label: 'Line'},
];

/** A stagger that suits letters would bring in a whole sentence of words at once. */
const DEFAULT_STAGGERS_MS: Record<RevealUnit, number> = {
  none: 0,
  letter: 50,
  word: 220,
  line: 450,
};

export function RevealSection({clip}: SectionProps): ReactElement {
  const services = useServices();
  const aspect = useDocument(state => state.project.aspect);
  const fps = useDocument(state => state.project.fps);
  const {setTextProps, playReveal} = useTextEditing();
  const {revealUnit} = resolveTextProps(clip.payload);
  const {value: metrics} = useAsyncValue(
    useCallback(
      () => measureText(services, clip.payload, aspect),
      [services, clip.payload, aspect],
    ),
  );
  const fittedStaggerMs = metrics
    ? findFittedStaggerMs(metrics.timing, clip, fps)
    : null;

  function handleChange(fields: Partial<TextProps>): void {
    setTextProps(clip.id, fields);
    playReveal(clip.id);
  }

  function handleUnitSelect(unit: RevealUnit): void {
    const look = getLookProps(getTextLook(clip.payload));
    const staggerMs =
      unit === look.revealUnit ? look.staggerMs : DEFAULT_STAGGERS_MS[unit];
    handleChange(unit === revealUnit ? {} : {revealUnit: unit, staggerMs});
  }

  const action =
    fittedStaggerMs === null ? (
      <IconButton
        isRaised
        icon="rotate-ccw"
        label="Replay reveal"
        onPress={() => playReveal(clip.id)}
      />
    ) : (
      <Button
        isCompact
        variant="secondary"
        icon="alert-triangle"
        label="Fit to clip"
        onPress={() => handleChange({staggerMs: fittedStaggerMs})}
      />
    );
  return (
    <>
      <SectionRow>
        <SegmentedControl
          label="Reveal by"
          choices={REVEAL_UNITS}
          selectedValue={revealUnit}
          onSelect={handleUnitSelect}
        />
      </SectionRow>
      {isRevealed(revealUnit) ? (
        <SectionRow accessory={action}>
          <TextSlider clip={clip} field="staggerMs" />
        </SectionRow>
      ) : (
        <AppText variant="subtitle" color="muted" style={styles.hint}>
          All the words arrive together.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {textAlign: 'center', padding: SPACING.xl},
});
