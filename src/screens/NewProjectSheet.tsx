import {useState, type ReactElement} from 'react';
import {AspectPicker} from '@/components/AspectPicker';
import {AppText} from '@/components/ui/AppText';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Button} from '@/components/ui/Button';
import {FormGrid} from '@/components/ui/FormGrid';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {TextField} from '@/components/ui/TextField';
import {FRAME_RATES, type Aspect} from '@/engine/film/constants';
import {
  suggestProjectName,
  validateProjectName,
} from '@/engine/film/projectName';
import {useProjects} from '@/hooks/useAppContext';
import type {ScreenProps} from '@/navigation/routes';
import {toUserError} from '@/services/toUserError';
import type {UserError} from '@/utils/UserError';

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
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<UserError | null>(null);
  const nameError = validateProjectName(name);

  async function handleCreate(): Promise<void> {
    setIsSaving(true);
    try {
      navigation.replace('Editor', {
        projectId: await addProject({name, aspect, fps}),
      });
    } catch (error) {
      setSaveError(toUserError(error, "The film couldn't be created."));
      setIsSaving(false);
    }
  }

  const footer = (
    <>
      {saveError && (
        <AppText role="alert" variant="subtitle" color="error">
          {saveError.message}
        </AppText>
      )}
      <Button
        label="Create"
        disabled={nameError !== null || isSaving}
        onPress={handleCreate}
      />
    </>
  );

  return (
    <BottomSheet title="New film" onClose={navigation.goBack} footer={footer}>
      <LabeledSection label="Name">
        <TextField
          label="Name"
          value={name}
          errorMessage={nameError}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setName}
        />
      </LabeledSection>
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
