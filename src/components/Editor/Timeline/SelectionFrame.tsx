import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ClipEdge} from '@/engine/edits/clipSpan';
import {TRIM_HANDLE_WIDTH_PT} from '@/hooks/editor/timeline/timelineMetrics';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import {getButtonRoleProps} from './buttonRole';

const EDGES: ClipEdge[] = ['start', 'end'];

interface SelectionFrameProps {
  isLocked: boolean;
  /** The verb in each handle's accessible name. */
  actionLabel: string;
  hint: string;
  /** A screen reader's alternative to dragging the handle. */
  onActivateEdge: (edge: ClipEdge) => void;
}

/** The outline and the two edge handles of a selected span. */
export function SelectionFrame({
  isLocked,
  actionLabel,
  hint,
  onActivateEdge,
}: SelectionFrameProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <>
      <View
        style={[
          styles.outline,
          isLocked && styles.lockedOutline,
          {borderColor: colors.accent},
        ]}
      />
      {!isLocked &&
        EDGES.map(edge => (
          <View
            key={edge}
            {...getButtonRoleProps(`${actionLabel} ${edge}`, () =>
              onActivateEdge(edge),
            )}
            accessibilityHint={hint}
            style={[
              styles.handle,
              styles[edge],
              {backgroundColor: colors.accent},
            ]}>
            <View style={[styles.notch, {backgroundColor: colors.onAccent}]} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: {flex: 1, borderWidth: 2, pointerEvents: 'none'},
  lockedOutline: {borderRadius: RADIUS.clip},
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TRIM_HANDLE_WIDTH_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: {
    left: 1 - TRIM_HANDLE_WIDTH_PT,
    borderTopLeftRadius: RADIUS.clip,
    borderBottomLeftRadius: RADIUS.clip,
  },
  end: {
    right: 1 - TRIM_HANDLE_WIDTH_PT,
    borderTopRightRadius: RADIUS.clip,
    borderBottomRightRadius: RADIUS.clip,
  },
  notch: {width: 2, height: 14, borderRadius: 1},
});
