import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { fireTouch, playKeys, renderEditor, rollPoints } from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { advanceTime, layOutRoots, press } from '@/test/support/renderApp';

const LINE = parsePattern('36 38 40 41 43 45 47 48 36 38 40 41 43 45 47 48');
const STEP_DURATION_MS = 125;

const listHostElements = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');

function findTestId(node) {
  return (typeof node.type === 'string' && node.props.testID) || findTestId(node.parent);
}

/** Returns the nearest test id of each element that `action` renders: a render creates new props. */
async function listRenderedIds(action) {
  const previousProps = new Set(listHostElements().map((node) => node.props));
  await action();
  const rendered = listHostElements().filter((node) => !previousProps.has(node.props));
  return [...new Set(rendered.map(findTestId))];
}

describe('an edit', () => {
  async function pressCell() {
    const services = await renderEditor(LINE);
    await playKeys(2);
    services.bankRepository.writeLog.length = 0;
    fireTouch('down', rollPoints.cell(5, 3));
    return services;
  }

  async function releaseCell() {
    fireTouch('up', rollPoints.cell(5, 3));
    await advanceTime(5000);
  }

  test('commits once', async () => {
    const services = await renderEditor(LINE);
    const handleCommit = jest.fn();
    screen.unmount();
    render(
      <Profiler id="app" onRender={handleCommit}>
        <App services={services} />
      </Profiler>,
    );
    await layOutRoots();
    // The navigator renders once more shortly after launch.
    await advanceTime(1000);
    await playKeys(2);
    fireTouch('down', rollPoints.cell(5, 3));
    handleCommit.mockClear();

    await releaseCell();

    expect(handleCommit).toHaveBeenCalledTimes(1);
  });

  test('renders only the step that it changes', async () => {
    await pressCell();
    const renderedIds = await listRenderedIds(releaseCell);
    expect(renderedIds.filter((id) => id.startsWith('step-drawing'))).toEqual(['step-drawing-5']);
    expect(renderedIds).not.toContain('editor-view');
  });

  test('writes one pattern to storage', async () => {
    const { bankRepository } = await pressCell();
    await releaseCell();
    expect(bankRepository.writeLog.map(({ method }) => method)).toEqual(['savePattern']);
  });
});

test('a step change renders only the playhead and the two keys that change', async () => {
  await renderEditor(LINE);
  await press('Play');
  await advanceTime(1.5 * STEP_DURATION_MS);

  const renderedIds = await listRenderedIds(() => advanceTime(STEP_DURATION_MS));

  expect(renderedIds.sort()).toEqual([
    'key-drawing-2-idle',
    'key-drawing-4-sounding',
    'playhead-step-3',
  ]);
});
