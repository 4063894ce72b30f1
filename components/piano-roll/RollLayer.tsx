import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { type Box, getBottom, getRight } from './geometry';

interface RollLayerProps {
  /** The part of the roll that the layer covers. Its children use the roll's coordinates. */
  readonly box: Box;
  readonly children: ReactNode;
}

/** A phone redraws a whole `Svg` when any child changes, so the roll is split into layers. */
export function RollLayer({ box, children }: RollLayerProps): ReactElement {
  // The native `Svg` truncates a fractional size, which would scale the drawing down.
  const x = Math.floor(box.x);
  const y = Math.floor(box.y);
  const width = Math.ceil(getRight(box)) - x;
  const height = Math.ceil(getBottom(box)) - y;
  return (
    <View aria-hidden style={[styles.layer, { left: x, top: y, width, height }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
