import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface CenteredChoice {
  scrollerRef: RefObject<ScrollView | null>;
  handleScrollerLayout: LayoutHandler;
  /** For the parent of the choices, which is a child of the scroller. */
  handleGroupLayout: LayoutHandler;
  createChoiceLayoutHandler(value: unknown): LayoutHandler;
}

const SCROLLER_KEY = Symbol('scroller');
const GROUP_KEY = Symbol('group');

/** Scrolls the selected choice of a horizontal row to its middle, so that both neighbours show too. */
export function useCenteredChoice(selectedValue: unknown): CenteredChoice {
  const scrollerRef = useRef<ScrollView>(null);
  const layouts = useRef(new Map<unknown, LayoutRectangle>());
  const isMotionReduced = useReducedMotion();
  const requiredKeys = [SCROLLER_KEY, GROUP_KEY, selectedValue];

  function centerSelection(animated: boolean): void {
    const [scroller, group, choice] = requiredKeys.map(key =>
      layouts.current.get(key),
    );
    if (scroller && group && choice) {
      const x = group.x + choice.x + (choice.width - scroller.width) / 2;
      scrollerRef.current?.scrollTo({x: Math.max(0, x), animated});
    }
  }

  function createLayoutHandler(key: unknown): LayoutHandler {
    return ({nativeEvent: {layout}}) => {
      layouts.current.set(key, layout);
      if (requiredKeys.includes(key)) {
        centerSelection(false);
      }
    };
  }

  const handleSelectionChange = useEffectEvent(() =>
    centerSelection(!isMotionReduced),
  );
  useEffect(() => handleSelectionChange(), [selectedValue]);

  return {
    scrollerRef,
    handleScrollerLayout: createLayoutHandler(SCROLLER_KEY),
    handleGroupLayout: createLayoutHandler(GROUP_KEY),
    createChoiceLayoutHandler: createLayoutHandler,
  };
}
