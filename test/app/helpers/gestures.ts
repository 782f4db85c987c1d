import { fireEvent } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { runAction } from '../../renderApp';

const ROW_LAYOUT = { x: 0, y: 0, width: 354, height: 60 };

/** Returns the detector inside `element`, or else the nearest one around it. */
function findDetector(element) {
  return element.findAllByType(GestureDetector)[0] ?? findDetector(element.parent);
}

/** Lays the container of the gesture out at a phone's width, then drags by `translationX`. */
export async function swipeElement(element, translationX) {
  const detector = findDetector(element);
  await runAction(() =>
    fireEvent(detector, 'layout', { nativeEvent: { layout: ROW_LAYOUT }, persist() {} }),
  );
  await runAction(() =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

export function longPressElement(element) {
  return runAction(() => fireEvent(element, 'longPress'));
}

export function performAccessibilityAction(element, actionName) {
  return runAction(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
