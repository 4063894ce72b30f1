import { Icon } from '@/components/ui/Icon';
import { type Size, TOUCH_SIZE } from '@/constants/layout';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

/** The smallest view that the plugin supports. */
export const MIN_VIEW_SIZE: Size = { width: 400, height: 260 };

interface ResizeHandleProps {
  readonly size: Size;
  readonly onResize: (size: Size) => void;
}

export function ResizeHandle({ size, onResize }: ResizeHandleProps): ReactElement {
  const origin = useRef({ x: 0, y: 0 });

  const handleGrant = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    origin.current = { x: pageX - size.width, y: pageY - size.height };
  };
  const handleMove = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void =>
    onResize({
      width: Math.max(Math.round(pageX - origin.current.x), MIN_VIEW_SIZE.width),
      height: Math.max(Math.round(pageY - origin.current.y), MIN_VIEW_SIZE.height),
    });

  return (
    <View
      testID="resize-handle"
      style={styles.handle}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
    >
      <Icon name="arrow-down-right" color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    userSelect: 'none',
  },
});
