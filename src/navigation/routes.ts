import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RouteParams = {
  Projects: undefined;
  NewProject: undefined;
  Editor: {projectId: string};
  Export: {projectId: string};
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
