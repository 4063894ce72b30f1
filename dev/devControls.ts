import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeServices } from './createFakeServices';
import { FakeTd3 } from './fakes/FakeTd3';

export interface DevView {
  readonly isTestHostVisible: boolean;
  readonly isPanelEnabled: boolean;
  /** Incremented to mount the app again, as after a restart. */
  readonly launchCount: number;
}

/** Controls the fakes, from the dev panel and from browser tests as `globalThis.citricDev`. */
export interface DevControls {
  readonly services: FakeServices;
  readonly fakes: FakeServices & { readonly td3: FakeTd3 };
  readonly viewStore: StoreApi<DevView>;
  /** For attaching further units. */
  readonly FakeTd3: typeof FakeTd3;
  attachDevice(): void;
  detachDevice(): void;
  getPatternBlock(patternIndex: number): Uint8Array;
  setPatternBlock(patternIndex: number, bytes: ArrayLike<number>): void;
  /** The device goes silent after `replyCount` more replies. Null removes the limit. */
  setReplyLimit(replyCount: number | null): void;
  showTestHost(isVisible?: boolean): void;
  hidePanel(): void;
  restartApp(): void;
}

export function createDevControls(services: FakeServices): DevControls {
  const td3 = new FakeTd3();
  const viewStore = createStore<DevView>(() => ({
    isTestHostVisible: false,
    isPanelEnabled: true,
    launchCount: 0,
  }));
  return {
    services,
    fakes: { ...services, td3 },
    viewStore,
    FakeTd3,
    attachDevice: () => services.midiPort.attachDevice(td3),
    detachDevice: () => services.midiPort.detachDevice(td3),
    getPatternBlock: (patternIndex) => td3.getPatternBlock(patternIndex),
    setPatternBlock: (patternIndex, bytes) => td3.setPatternBlock(patternIndex, bytes),
    setReplyLimit: (replyCount) => td3.setReplyLimit(replyCount),
    showTestHost: (isVisible = true) => viewStore.setState({ isTestHostVisible: isVisible }),
    hidePanel: () => viewStore.setState({ isPanelEnabled: false }),
    restartApp: () => viewStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 })),
  };
}
