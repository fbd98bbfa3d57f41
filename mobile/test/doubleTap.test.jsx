import { fireEvent, render, screen } from "@testing-library/react-native";
import { DoubleTapGuard } from "@/components/overlays/DoubleTapGuard";

/** Whether the guard took a touch that went down at `from` and came up at `to`, `ms` into the test. */
function isTaken(ms, from, to = from) {
  const at = ([pageX, pageY], timestamp) => ({ nativeEvent: { pageX, pageY, timestamp } });
  const taken = screen.root.props.onStartShouldSetResponderCapture(at(from, ms));
  fireEvent(screen.root, "touchEnd", at(to, ms + 50));
  return taken;
}

beforeEach(() => render(<DoubleTapGuard />));

test("the second half of a double tap is taken, and a later tap on that spot is not", () => {
  expect(isTaken(0, [100, 100])).toBe(false);
  expect(isTaken(200, [108, 95])).toBe(true);
  expect(isTaken(600, [100, 100])).toBe(false);
});

test("a quick tap elsewhere goes through", () => {
  isTaken(0, [100, 100]);
  expect(isTaken(150, [100, 300])).toBe(false);
});

test("a tap where a scroll has just ended goes through", () => {
  isTaken(0, [100, 400], [100, 100]);
  expect(isTaken(150, [100, 100])).toBe(false);
});
