import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniRoll } from '@/components/bank/MiniRoll';
import { ROLL_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

/** The open pattern, for a sheet that covers the roll. */
export function PatternPreview({ height }: { readonly height: number }): ReactElement {
  const pattern = useEditorStore(selectPattern);
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={[styles.panel, { height }]}>
      <View style={styles.roll} onLayout={handleLayout}>
        {size && <MiniRoll pattern={pattern} {...size} noteHeight={4} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.md, backgroundColor: ROLL_COLORS.panel },
  roll: { position: 'absolute', inset: SPACING.sm + 2 },
});
