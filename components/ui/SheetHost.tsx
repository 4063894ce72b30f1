import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';

import {
  IsSheetOpenContext,
  type SheetActions,
  SheetActionsContext,
} from '@/contexts/SheetContext';
import { useVisibilityTransition } from '@/hooks/useVisibilityTransition';

/** The open sheet's transition: 0 when hidden, 1 when shown. */
export const SheetProgressContext = createContext(new Animated.Value(1));

/** Draws one sheet at a time over `children`, inside the root view as the plugin requires. */
export function SheetHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<{ element: ReactElement; key: number } | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const { progress, isMounted } = useVisibilityTransition(isOpen);

  const actions = useMemo<SheetActions>(
    () => ({
      showSheet: (element) => {
        setSheet((previous) => ({ element, key: (previous?.key ?? 0) + 1 }));
        setIsOpen(true);
      },
      closeSheet: () => {
        Keyboard.dismiss();
        setIsOpen(false);
      },
    }),
    [],
  );

  return (
    <SheetActionsContext value={actions}>
      <IsSheetOpenContext value={isOpen}>
        <View style={styles.content} aria-hidden={isOpen} collapsable={false}>
          {children}
        </View>
        {isMounted && sheet && (
          <View
            style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
            aria-hidden={!isOpen}
            collapsable={false}
          >
            <SheetProgressContext value={progress}>
              <Fragment key={sheet.key}>{sheet.element}</Fragment>
            </SheetProgressContext>
          </View>
        )}
      </IsSheetOpenContext>
    </SheetActionsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
