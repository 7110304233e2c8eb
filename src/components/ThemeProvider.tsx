import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, useColorScheme} from 'react-native';
import {SystemBars} from 'react-native-edge-to-edge';
import {PaperProvider} from 'react-native-paper';
import {useSettings} from '@/hooks/useAppContext';
import {createTheme} from '@/theme/theme';

export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const themeSetting = useSettings(settings => settings.theme);
  const accent = useSettings(settings => settings.accent);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  return (
    <PaperProvider theme={theme}>
      <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.root, {backgroundColor: theme.colors.background}]}>
        {children}
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
