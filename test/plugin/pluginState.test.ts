import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import path from 'node:path';

import { compileProgram, getSanitizerFlags } from '../engine/support/compileProgram';
import { listProjectFiles, PROJECT_ROOT, readProjectFile } from '../native/support/projectFiles';

const PLUGIN_DIRECTORY = 'modules/citric-audio/ios/plugin';

let programPath: string;

beforeAll(() => {
  // compileProgram caches by its flags, so this definition rebuilds when a header changes.
  const sourceText = listProjectFiles(PLUGIN_DIRECTORY).map(readProjectFile).join('');
  programPath = compileProgram('../../plugin/support/pluginStateChecks.cpp', [
    `-I${path.join(PROJECT_ROOT, PLUGIN_DIRECTORY)}`,
    `-DHEADER_HASH=${createHash('sha256').update(sourceText).digest('hex')}`,
    ...getSanitizerFlags('address,undefined'),
  ]);
});

describe('the state of the audio unit, with the real engine and no view', () => {
  test.each([
    ['a new instance plays the default state', 'defaultState'],
    ['B3: a restored state plays the same notes on the same channel', 'restore'],
    ['the bytes of a version 1 state play and are saved unchanged', 'version1State'],
    ['restoring the current state does not reload the editor', 'equalRestore'],
    ['B6: an edit does not reach another instance', 'independence'],
    ['an editor from before a restore cannot overwrite it', 'outdatedEditor'],
    ['every truncation and every flipped bit is refused and kept', 'damagedBytes'],
    ['an invalid table or a later version is refused and kept', 'invalidContent'],
    ['a refused state and the last readable one both survive a project reload', 'refusalRoundTrip'],
    ['the host can save and restore during edits', 'concurrentSave'],
  ])('%s', (_title, checkName) => {
    const { status, stderr } = spawnSync(programPath, [checkName], { encoding: 'utf8' });

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  });
});
