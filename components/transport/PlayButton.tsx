import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { toolStyles } from '@/components/editor/ToolButton';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { ROLL_COLORS } from '@/constants/colors';
import { useTransportStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const PLAY_PATH = 'M5 3L17 10L5 17z';
const STOP_PATH = 'M4 4h12v12H4z';

/** In the plugin it only shows the host's transport state. */
export function PlayButton(): ReactElement {
  const { colors } = useTheme();
  const isPlaying = useTransportStore((state) => state.isPlaying);
  const isHostControlled = useTransportStore((state) => state.clockSource === 'host');
  const togglePlayback = useTransportStore((state) => state.togglePlayback);

  const hostLabel = isPlaying ? 'Playing with the host' : 'Stopped with the host';
  const appLabel = isPlaying ? 'Stop' : 'Play';
  const showsStopSymbol = isHostControlled ? !isPlaying : isPlaying;
  const stoppedColor = isHostControlled ? colors.text : colors.tint;
  const symbolColor = isPlaying ? ROLL_COLORS.brightLabel : stoppedColor;
  const stoppedFill = isHostControlled ? colors.inset : colors.control;
  const symbolSize = isHostControlled ? 16 : 22;
  return (
    <Touchable
      label={isHostControlled ? hostLabel : appLabel}
      disabled={isHostControlled}
      isDimmed={false}
      style={[
        toolStyles.card,
        { backgroundColor: stoppedFill, borderColor: colors.border },
        isPlaying && {
          backgroundColor: isHostControlled ? ROLL_COLORS.hostPlaying : ROLL_COLORS.playhead,
          boxShadow: `0 0 14px ${ROLL_COLORS.playhead}99`,
        },
      ]}
      onPress={togglePlayback}
    >
      <Svg width={symbolSize} height={symbolSize} viewBox="0 0 20 20">
        <Path
          d={showsStopSymbol ? STOP_PATH : PLAY_PATH}
          fill={symbolColor}
          stroke={symbolColor}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      {isHostControlled && (
        <AppText font="semibold" isFixedSize style={[toolStyles.title, { color: symbolColor }]}>
          Host
        </AppText>
      )}
    </Touchable>
  );
}
