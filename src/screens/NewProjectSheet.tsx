import {useState, type ReactElement} from 'react';
import {AspectPicker} from '@/components/AspectPicker';
import {ProjectNameField} from '@/components/Projects/ProjectNameField';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Button} from '@/components/ui/Button';
import {FormGrid} from '@/components/ui/FormGrid';
import {InlineError} from '@/components/ui/InlineMessage';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {FRAME_RATES, type Aspect} from '@/engine/film/constants';
import {
  suggestProjectName,
  validateProjectName,
} from '@/engine/film/projectName';
import {useAction} from '@/hooks/useAction';
import {useProjects} from '@/hooks/useAppContext';
import type {ScreenProps} from '@/navigation/routes';

const FRAME_RATE_CHOICES = FRAME_RATES.map(fps => ({
  value: fps,
  label: String(fps),
}));

export function NewProjectSheet({
  navigation,
}: ScreenProps<'NewProject'>): ReactElement {
  const summaries = useProjects(state => state.summaries);
  const addProject = useProjects(state => state.addProject);
  const [name, setName] = useState(() =>
    suggestProjectName(summaries.map(summary => summary.name)),
  );
  const [aspect, setAspect] = useState<Aspect>('9:16');
  const [fps, setFps] = useState(30);
  const {isRunning, error, runAction} = useAction();

  function handleCreate(): void {
    runAction("The film couldn't be created.", async () =>
      navigation.replace('Editor', {
        projectId: await addProject({name, aspect, fps}),
      }),
    );
  }

  const footer = (
    <>
      <InlineError error={error} />
      <Button
        label="Create"
        disabled={isRunning || validateProjectName(name) !== null}
        onPress={handleCreate}
      />
    </>
  );

  return (
    <BottomSheet title="New film" onClose={navigation.goBack} footer={footer}>
      <ProjectNameField value={name} onChangeText={setName} />
      <FormGrid>
        <LabeledSection label="Aspect ratio">
          <AspectPicker selectedAspect={aspect} onSelect={setAspect} />
        </LabeledSection>
        <LabeledSection label="Frame rate">
          <SegmentedControl<number>
            label="Frame rate"
            choices={FRAME_RATE_CHOICES}
            selectedValue={fps}
            onSelect={setFps}
          />
        </LabeledSection>
      </FormGrid>
    </BottomSheet>
  );
}
