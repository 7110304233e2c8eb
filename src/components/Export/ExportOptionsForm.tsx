import type {ReactElement} from 'react';
import type {Choice} from '@/components/ui/ChipRow';
import {FormGrid} from '@/components/ui/FormGrid';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {FRAME_RATES} from '@/engine/film/constants';
import type {ExportOptions} from '@/services/export/Exporter';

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
    choices: [
      {value: 'h264', label: 'H.264'},
      {value: 'hevc', label: 'HEVC'},
    ],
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
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsForm({
  options,
  onChange,
}: ExportOptionsFormProps): ReactElement {
  return (
    <FormGrid>
      {OPTION_GROUPS.map(({key, label, choices}) => (
        <LabeledSection key={key} label={label}>
          <SegmentedControl
            label={label}
            choices={choices}
            selectedValue={options[key]}
            onSelect={value => onChange({[key]: value})}
          />
        </LabeledSection>
      ))}
    </FormGrid>
  );
}
