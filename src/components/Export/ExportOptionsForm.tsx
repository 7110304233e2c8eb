import type {ReactElement} from 'react';
import type {Choice} from '@/components/ui/ChipRow';
import {FormGrid} from '@/components/ui/FormGrid';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {FRAME_RATES} from '@/engine/film/constants';
import type {ExportOptions} from '@/services/export/Exporter';
import {CODEC_LABELS} from './formatTexts';

interface OptionGroup {
  key: keyof ExportOptions;
  label: string;
  choices: Choice<string | number>[];
}

const OPTION_GROUPS: OptionGroup[] = [
  {
    key: 'resolution',
    label: 'Resolution',
    choices: [
      {value: 720, label: '720p'},
      {value: 1080, label: '1080p'},
      {value: 2160, label: '4K'},
    ],
  },
  {
    key: 'fps',
    label: 'Frame rate',
    choices: FRAME_RATES.map(fps => ({value: fps, label: String(fps)})),
  },
  {
    key: 'codec',
    label: 'Codec',
    choices: Object.entries(CODEC_LABELS).map(([value, label]) => ({
      value,
      label,
    })),
  },
  {
    key: 'destination',
    label: 'Destination',
    choices: [
      {value: 'photos', label: 'Photos'},
      {value: 'share', label: 'Share'},
    ],
  },
];

interface ExportOptionsFormProps {
  options: ExportOptions;
  /** Larger resolutions are disabled. */
  maxShortSide: number;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsForm({
  options,
  maxShortSide,
  onChange,
}: ExportOptionsFormProps): ReactElement {
  return (
    <FormGrid>
      {OPTION_GROUPS.map(({key, label, choices}) => (
        <LabeledSection key={key} label={label}>
          <SegmentedControl
            label={label}
            choices={choices.map(choice => ({
              ...choice,
              isDisabled:
                key === 'resolution' && Number(choice.value) > maxShortSide,
            }))}
            selectedValue={options[key]}
            onSelect={value => onChange({[key]: value})}
          />
        </LabeledSection>
      ))}
    </FormGrid>
  );
}
