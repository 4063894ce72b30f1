import { memo, type ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/typography';

/** Half of Space Mono's capital height, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

interface RollTextProps {
  readonly x: number;
  /** The vertical center of the capitals. */
  readonly y: number;
  readonly size: number;
  readonly fill: string;
  readonly isBold?: boolean;
  readonly anchor?: 'start' | 'middle' | 'end';
  readonly children: string;
}

/** Centers by arithmetic, because `alignmentBaseline` differs between iOS and Android. */
export const RollText = memo(function RollText({
  x,
  y,
  size,
  fill,
  isBold = false,
  anchor = 'middle',
  children,
}: RollTextProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + size * BASELINE_OFFSET_RATIO}
      fontFamily={isBold ? FONTS.monoBold : FONTS.mono}
      fontSize={size}
      textAnchor={anchor}
      fill={fill}
    >
      {children}
    </SvgText>
  );
});
