import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Box } from './geometry';

interface RollLayerProps {
  /** The part of the roll that the layer covers. Its children use the roll's coordinates. */
  readonly box: Box;
  readonly testID?: string;
  readonly children: ReactNode;
}

/** A phone redraws a whole `Svg` when any child changes, so the roll is split into layers. */
export function RollLayer({ box, testID, children }: RollLayerProps): ReactElement {
  const { x, y, width, height } = box;
  return (
    <View aria-hidden testID={testID} style={[styles.layer, { left: x, top: y }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
