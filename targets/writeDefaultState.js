// Run with `npm run generate:plugin-state`. CitricAudioUnit.mm reads the output.
const fs = require('node:fs');

const { packStepTable } = require('../domain/packStepTable');
const { createDefaultState } = require('../services/plugin/createDefaultState');

const { table, midiChannel } = createDefaultState();
fs.writeFileSync(
  'targets/CitricAUv3/DefaultState.json',
  JSON.stringify({ rows: packStepTable(table), stepsPerBeat: table.stepsPerBeat, midiChannel }),
);
