import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { getAllowedStepCounts } from '@/domain/stepCount';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import { TripletRow } from './TripletRow';

export function StepsSheet(): ReactElement {
  const { steps, triplet } = useEditorStore(selectPattern);
  const setStepCount = useEditorStore((state) => state.setStepCount);
  const options = getAllowedStepCounts(triplet).map((count) => ({
    value: count,
    title: String(count),
    label: `${count} steps`,
  }));
  return (
    <Sheet title="Steps">
      <SegmentedControl
        label="Step count"
        options={options}
        value={steps}
        onValueChange={setStepCount}
      />
      <AppText variant="label" color="textSecondary">
        Steps past the count keep their notes but are not played.
      </AppText>
      <ListGroup>
        <TripletRow />
      </ListGroup>
    </Sheet>
  );
}
