import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { ScrollView, View } from "react-native";
import { SPACE } from "@/constants/theme";

// A phone at best scrolls the caret clear of the keyboard, and on iOS not even that for a
// multi-line input. These bring a whole field into view, with its label and its error.

const ScrollerContext = createContext(null);

/** A `ScrollView` in which a `KeptInView` can show itself. */
export function Scroller({ children, ...props }) {
  const scroll = useRef(null);
  const shown = useRef({ top: 0, height: 0 });
  const kept = useRef(null);

  const show = useCallback((view) => {
    view?.measureLayout(scroll.current.getInnerViewRef(), (_left, top, _width, height) => {
      const least = top + height + SPACE.s - shown.current.height;
      const y = Math.max(0, least, Math.min(shown.current.top, top - SPACE.s));
      if (y !== shown.current.top) scroll.current.scrollTo({ y });
    });
  }, []);

  const scroller = useMemo(() => {
    function keep(view) {
      kept.current = view;
      show(view);
      return () => {
        if (kept.current === view) kept.current = null;
      };
    }
    return { show, keep };
  }, [show]);

  function onLayout({ nativeEvent }) {
    shown.current.height = nativeEvent.layout.height;
    show(kept.current);
  }

  return (
    <ScrollView
      ref={scroll}
      onLayout={onLayout}
      onContentSizeChange={() => show(kept.current)}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      {...props}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

/** Stays in view while `isKept`, as the keyboard rises. `focus()` on its `ref` shows it once. */
export function KeptInView({ ref, isKept, ...props }) {
  const scroller = use(ScrollerContext);
  const view = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => scroller?.show(view.current) }), [scroller]);
  useEffect(() => (isKept ? scroller?.keep(view.current) : undefined), [isKept, scroller]);
  return <View ref={view} {...props} />;
}
