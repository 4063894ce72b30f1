import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  getPatternAddress,
  getPatternIndex,
  GROUP_NAMES,
  isUnusedPattern,
  type PatternAddress,
  SECTIONS,
  SLOTS_PER_SECTION,
} from '@/domain/pattern';
import { useEditorStore, useStores } from '@/hooks/useStores';
import type { EditorState } from '@/stores/editorStore';

const GROUP_OPTIONS = GROUP_NAMES.map((name, index) => ({
  value: index + 1,
  title: name,
  label: `Group ${name}`,
}));
const SECTION_OPTIONS = SECTIONS.map((name) => ({
  value: name,
  title: name,
  label: `Section ${name}`,
}));

/** Returns the props of a `SegmentedControl` that changes one field of the open address. */
function useAddressField<Field extends keyof PatternAddress>(
  field: Field,
): {
  value: PatternAddress[Field];
  onValueChange: (value: PatternAddress[Field]) => void;
  disabled: boolean;
} {
  const { editorStore } = useStores();
  return {
    value: useEditorStore((state) => getPatternAddress(state.patternIndex)[field]),
    onValueChange: (value) => {
      const { patternIndex, openPattern } = editorStore.getState();
      openPattern(getPatternIndex({ ...getPatternAddress(patternIndex), [field]: value }));
    },
    disabled: useEditorStore((state) => state.isLocked),
  };
}

function selectUsedSlots({ bank, patternIndex }: EditorState): boolean[] {
  const firstIndex = patternIndex - (patternIndex % SLOTS_PER_SECTION);
  return bank.patterns
    .slice(firstIndex, firstIndex + SLOTS_PER_SECTION)
    .map((pattern) => !isUnusedPattern(pattern));
}

export function GroupSelector(): ReactElement {
  const field = useAddressField('group');
  return <SegmentedControl label="Group" options={GROUP_OPTIONS} style={styles.fill} {...field} />;
}

export function SectionSelector(): ReactElement {
  const field = useAddressField('section');
  return (
    <SegmentedControl label="Section" options={SECTION_OPTIONS} style={styles.fill} {...field} />
  );
}

/** A dot marks each slot that holds a line. */
export function SlotSelector(): ReactElement {
  const field = useAddressField('slot');
  const options = useEditorStore(useShallow(selectUsedSlots)).map((isUsed, index) => ({
    value: index + 1,
    title: String(index + 1),
    label: `Slot ${index + 1}`,
    isMarked: isUsed,
  }));
  return <SegmentedControl label="Slot" options={options} style={styles.fill} {...field} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
