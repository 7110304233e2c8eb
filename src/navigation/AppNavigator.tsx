import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useAppTheme} from '@/hooks/useAppTheme';
import {EditorScreen} from '@/screens/EditorScreen';
import {ExportSheet} from '@/screens/ExportSheet';
import {NewProjectSheet} from '@/screens/NewProjectSheet';
import {ProjectsScreen} from '@/screens/ProjectsScreen';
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
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        {/* The back swipe would compete with scrubbing. */}
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="NewProject" component={NewProjectSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
