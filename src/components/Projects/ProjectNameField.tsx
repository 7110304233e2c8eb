import type {ReactElement} from 'react';
import type {TextInputProps} from 'react-native';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {TextField} from '@/components/ui/TextField';
import {validateProjectName} from '@/engine/film/projectName';

export function ProjectNameField(
  inputProps: TextInputProps & {value: string},
): ReactElement {
  return (
    <LabeledSection label="Name">
      <TextField
        label="Name"
        errorMessage={validateProjectName(inputProps.value)}
        selectTextOnFocus
        returnKeyType="done"
        {...inputProps}
      />
    </LabeledSection>
  );
}
