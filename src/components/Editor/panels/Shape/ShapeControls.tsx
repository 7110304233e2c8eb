import type {ReactElement} from 'react';
import {ColorPicker} from '@/components/Editor/panels/ColorPicker';
import {PayloadSlider} from '@/components/Editor/panels/PayloadSlider';
import {setPayloadFields} from '@/engine/edits/update';
import type {Clip} from '@/engine/film/model';
import type {ShapeProps} from '@/engine/film/payloads/shape';
import {
  getDefaultShapeProps,
  resolveShapeProps,
} from '@/engine/shapes/shapeProps';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {formatDegrees, formatPercent, formatPixels} from '@/utils/format';

const SIDE_RANGE = {
  min: 2,
  max: 2400,
  isLogarithmic: true,
  formatValue: formatPixels,
};

const SLIDERS = {
  width: {label: 'Width', ...SIDE_RANGE},
  height: {label: 'Height', ...SIDE_RANGE},
  cornerRadius: {label: 'Corners', min: 0, max: 400, formatValue: formatPixels},
  strokeWidth: {label: 'Stroke', min: 0, max: 100, formatValue: formatPixels},
  points: {label: 'Points', min: 3, max: 24},
  innerRatio: {
    label: 'Inner radius',
    min: 0.1,
    max: 1,
    step: 0.01,
    formatValue: formatPercent,
  },
  gradientAngle: {label: 'Angle', min: 0, max: 360, formatValue: formatDegrees},
};

/** The width that a stroke gets when its colour is chosen while it has none. */
const INITIAL_STROKE_WIDTH = 16;

export function ShapeSlider({
  clip,
  field,
}: {
  clip: Clip;
  field: keyof typeof SLIDERS;
}): ReactElement {
  const props = resolveShapeProps(clip.payload);
  return (
    <PayloadSlider
      clipId={clip.id}
      field={field}
      value={props[field]}
      defaultValue={getDefaultShapeProps(props.shape)[field]}
      {...SLIDERS[field]}
    />
  );
}

interface ShapeColorPickerProps {
  clip: Clip;
  field: 'fill' | 'stroke' | 'gradientColor';
  label: string;
}

export function ShapeColorPicker({
  clip,
  field,
  label,
}: ShapeColorPickerProps): ReactElement {
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const props = resolveShapeProps(clip.payload);
  const strokeWidth =
    field === 'stroke' && props.strokeWidth === 0
      ? INITIAL_STROKE_WIDTH
      : props.strokeWidth;
  return (
    <ColorPicker
      allowsAlpha
      label={label}
      value={props[field]}
      onChange={color =>
        previewEdit(project =>
          setPayloadFields<ShapeProps>(project, clip.id, {
            [field]: color,
            strokeWidth,
          }),
        )
      }
      onCommit={commitDraft}
    />
  );
}
