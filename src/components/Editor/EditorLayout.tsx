import type {ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {ActionBar} from './Actions/ActionBar';
import {CanvasArea} from './Canvas/CanvasArea';
import {EditorHeader, type EditorHeaderProps} from './EditorHeader';
import {EditorTabs} from './EditorTabs';
import {FullScreenControls} from './FullScreenControls';
import {ImportOverlay} from './ImportOverlay';
import {NoticeBar} from './NoticeBar';
import {PanelSlot} from './PanelSlot';
import {TextEntryBar} from './TextEntryBar';
import {Timeline} from './Timeline/Timeline';
import {HistoryButtons, TransportRow} from './Transport';

/** The share of a portrait screen for the timeline, the action bar and the tabs. */
const TOOLS_HEIGHT_FRACTION = 0.42;
/** A shorter portrait screen has no room for the header, the transport and a whole panel. */
const MIN_TALL_SCREEN_PT = 740;

/** The stage (header, canvas, transport) above the controls, or beside them in landscape. Nothing overlaps the canvas. */
export function EditorLayout(headerProps: EditorHeaderProps): ReactElement {
  const {colors} = useAppTheme();
  const isLandscape = useIsLandscape();
  const screenHeight = useSafeAreaFrame().height;
  const activePanel = useEditor(state => state.activePanel);
  const textEntry = useEditor(state => state.textEntry);
  const importStatus = useEditor(state => state.importStatus);
  const isFullScreen = useEditor(state => state.isFullScreen);
  const showsTools = !textEntry && !isFullScreen;
  const isHeaderMerged =
    !isLandscape && activePanel !== null && screenHeight < MIN_TALL_SCREEN_PT;
  const toolsHeight =
    isLandscape || activePanel
      ? undefined
      : screenHeight * TOOLS_HEIGHT_FRACTION;
  const minCanvasHeight = textEntry ? 0 : screenHeight / 3;

  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, isLandscape && styles.row]}>
        <View style={isLandscape ? styles.fill : styles.portraitStage}>
          {showsTools && (
            <EditorHeader {...headerProps} holdsTransport={isHeaderMerged} />
          )}
          <CanvasArea minHeight={minCanvasHeight} />
          {showsTools && !isHeaderMerged && (
            <TransportRow>
              <HistoryButtons />
            </TransportRow>
          )}
          {isFullScreen && <FullScreenControls />}
        </View>
        <View
          style={[
            isLandscape ? styles.landscapeControls : styles.portraitControls,
            isFullScreen && styles.hidden,
            {borderColor: colors.border},
          ]}>
          {textEntry && <TextEntryBar entry={textEntry} />}
          <View
            style={[
              styles.tools,
              {height: toolsHeight},
              textEntry && styles.hidden,
            ]}>
            <View style={styles.tools}>
              {activePanel && <PanelSlot panelId={activePanel} />}
              <Timeline isFolded={activePanel !== null} />
              <NoticeBar isFloating={activePanel !== null} />
            </View>
            {!activePanel && <ActionBar />}
            <EditorTabs />
            {importStatus && <ImportOverlay status={importStatus} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  portraitStage: {flexGrow: 1},
  portraitControls: {flexShrink: 1},
  landscapeControls: {flex: 1.1, borderLeftWidth: 1},
  tools: {flexGrow: 1, flexShrink: 1},
  hidden: {display: 'none'},
});
