import { readProjectFile } from './support/projectFiles';

const MODULE_DIRECTORY = 'modules/citric-audio';
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/app/citric/audio`;

/** The TypeScript type of each Swift and Kotlin parameter type. */
const TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Data: 'Uint8Array',
  Double: 'number',
  Int: 'number',
  '[Int]': 'number[]',
  IntArray: 'number[]',
  String: 'string',
  'String?': 'string | null',
};

const listMatches = (source: string, pattern: RegExp) =>
  [...source.matchAll(pattern)].map((match) => match[1]);

const splitParameters = (text = '') =>
  text
    .split(',')
    .map((parameter) => parameter.trim())
    .filter((parameter) => parameter !== '' && parameter !== 'promise: Promise');

function formatSignature(name: string, parameters: string[], isAsync: boolean) {
  return `${isAsync ? 'async ' : ''}${name}(${parameters.join(', ')})`;
}

function parseBinding(source: string) {
  const methods = source.matchAll(/^ {2}(\w+)\(([^)]*)\): (Promise)?/gm);
  return {
    name: listMatches(source, /requireNativeModule<\w+>\('(\w+)'\)/g)[0],
    events: listMatches(source, /^ {2}(on\w+): \(/gm),
    functions: [...methods].map(([, name, parameters, promise]) =>
      formatSignature(name, splitParameters(parameters), promise !== undefined),
    ),
  };
}

/** Reads an Expo module definition, whose syntax is nearly the same in Swift and Kotlin. */
function parseDefinition(source: string) {
  const functions = source.matchAll(
    /\b(Async)?Function(?:<.+>)?\("(\w+)"\) \{\s*\(?((?:\w+: [\w[\]?]+,?\s*)*)/g,
  );
  return {
    name: listMatches(source, /\bName\("(\w+)"\)/g)[0],
    events: listMatches(listMatches(source, /\bEvents\((.+)\)/g)[0] ?? '', /"(\w+)"/g),
    functions: [...functions].map(([, asyncPrefix, name, parameters]) =>
      formatSignature(
        name,
        splitParameters(parameters).map((parameter) =>
          parameter.replace(/\S+$/, (type) => TYPESCRIPT_TYPES[type]),
        ),
        asyncPrefix !== undefined,
      ),
    ),
  };
}

describe.each([
  { moduleName: 'CitricAudio', iosOnlyFunctions: [] as string[] },
  { moduleName: 'CitricMidi', iosOnlyFunctions: ['async showBluetoothPicker()'] },
])('$moduleName', ({ moduleName, iosOnlyFunctions }) => {
  const binding = parseBinding(readProjectFile(`${MODULE_DIRECTORY}/${moduleName}.ts`));
  const swiftSource = readProjectFile(`${MODULE_DIRECTORY}/ios/${moduleName}Module.swift`);
  const kotlinSource = readProjectFile(`${KOTLIN_DIRECTORY}/${moduleName}Module.kt`);

  test('Swift defines the name, events and signatures of the binding', () => {
    expect(binding.functions).not.toEqual([]);
    expect(parseDefinition(swiftSource)).toEqual(binding);
  });

  test('Kotlin defines the name, events and signatures of the binding', () => {
    const functions = binding.functions.filter((entry) => !iosOnlyFunctions.includes(entry));

    expect(parseDefinition(kotlinSource)).toEqual({ ...binding, functions });
  });

  test('both platforms send exactly the declared events', () => {
    for (const source of [swiftSource, kotlinSource]) {
      expect(listMatches(source, /sendEvent\(\s*"(\w+)"/g)).toEqual(binding.events);
    }
  });
});

describe("the plugin's modules", () => {
  const readPluginFile = (filePath: string) => readProjectFile(`modules/citric-plugin/${filePath}`);
  const binding = parseBinding(readPluginFile('CitricPlugin.ts'));

  test('CitricPlugin: Swift defines the name, events and signatures of the binding', () => {
    expect(binding.functions).not.toEqual([]);
    expect(parseDefinition(readPluginFile('ios/CitricPluginModule.swift'))).toEqual(binding);
  });

  test('CitricPlugin: Swift sends exactly the declared events', () => {
    const sentEvents = listMatches(
      readPluginFile('ios/PluginInstance.swift'),
      /sendEvent\(\s*"(\w+)"/g,
    );

    expect(new Set(sentEvents)).toEqual(new Set(binding.events));
  });

  test('CitricAppGroup: Swift defines the name of the binding and the signatures of SharedDirectory', () => {
    const { name, functions } = parseDefinition(readPluginFile('ios/CitricAppGroupModule.swift'));

    expect(readPluginFile('CitricAppGroup.ts')).toContain(`>('${name}')`);
    expect(functions).not.toEqual([]);
    expect(functions).toEqual(
      parseBinding(readProjectFile('services/plugin/SharedDirectory.ts')).functions,
    );
  });
});

test('Swift rejects a denied Bluetooth permission with the code that the binding expects', () => {
  const binding = readProjectFile(`${MODULE_DIRECTORY}/CitricMidi.ts`);
  const [errorCode] = listMatches(binding, /BLUETOOTH_DENIED_ERROR_CODE = '(\w+)'/g);

  expect(readProjectFile(`${MODULE_DIRECTORY}/ios/midi/BluetoothPicker.swift`)).toContain(
    `promise.reject("${errorCode}"`,
  );
});

test('B1: every iOS MIDI function runs on the main queue', () => {
  const source = readProjectFile(`${MODULE_DIRECTORY}/ios/CitricMidiModule.swift`);

  expect(listMatches(source, /\.runOnQueue\((.+)\)/g)).toEqual(
    parseDefinition(source).functions.map(() => '.main'),
  );
});

test.each([
  'ios/ExpoKeyEventModule.swift',
  'android/src/main/java/expo/modules/keyevent/ExpoKeyEventModule.kt',
])('expo-key-event defines what NativeKeyboardInput calls in %s', (file) => {
  expect(parseDefinition(readProjectFile(`node_modules/expo-key-event/${file}`))).toEqual({
    name: 'ExpoKeyEvent',
    events: expect.arrayContaining(['onKeyPress']),
    functions: ['startListening()', 'stopListening()'],
  });
});
