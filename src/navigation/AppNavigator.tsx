import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useStartup} from '@/hooks/useStartup';
import {AboutScreen} from '@/screens/AboutScreen';
import {EditorScreen} from '@/screens/EditorScreen';
import {ExportSheet} from '@/screens/ExportSheet';
import {NewProjectSheet} from '@/screens/NewProjectSheet';
import {OpenPackageSheet} from '@/screens/OpenPackageSheet';
import {ProjectOptionsSheet} from '@/screens/ProjectOptionsSheet';
import {ProjectsScreen} from '@/screens/ProjectsScreen';
import {RenameProjectSheet} from '@/screens/RenameProjectSheet';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {SharePackageSheet} from '@/screens/SharePackageSheet';
import type {RouteParams} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export function AppNavigator(): ReactElement {
  const {dark, colors} = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [dark, colors],
  );
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useStartup(file =>
    navigationRef.dispatch(StackActions.push('OpenPackage', {file})),
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        {/* The back swipe would compete with scrubbing. */}
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="NewProject" component={NewProjectSheet} />
          <Stack.Screen name="ProjectOptions" component={ProjectOptionsSheet} />
          <Stack.Screen name="RenameProject" component={RenameProjectSheet} />
          <Stack.Screen name="SharePackage" component={SharePackageSheet} />
          <Stack.Screen name="OpenPackage" component={OpenPackageSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
