import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PickedFile} from '@/services/ports/system';

export type RouteParams = {
  Projects: undefined;
  NewProject: undefined;
  ProjectOptions: {projectId: string; name: string; isDamaged: boolean};
  RenameProject: {projectId: string; name: string};
  SharePackage: {projectId: string; name: string};
  OpenPackage: {file: PickedFile};
  Editor: {projectId: string};
  Export: {projectId: string};
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
