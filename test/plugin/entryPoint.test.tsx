import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const mockLoadedModules: string[] = [];

function mockModule(name: string) {
  mockLoadedModules.push(name);
  return { [name]: () => null };
}

jest.mock('@/App', () => mockModule('App'));
jest.mock('@/PluginRoot', () => mockModule('PluginRoot'));
jest.mock('@/services/native/createNativeServices', () => mockModule('createNativeServices'));
jest.mock('@/services/native/createPluginServices', () => mockModule('createPluginServices'));

test('each registered root loads only its own modules, when it first renders', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const renderRoot = (appKey: string) => {
    const [, getComponent] = registerComponent.mock.calls.findLast(([key]) => key === appKey)!;
    const Root = getComponent();
    render(<Root instanceId="first" />);
    return mockLoadedModules.splice(0);
  };

  jest.requireActual('@/index');

  expect(mockLoadedModules).toEqual([]);
  expect(renderRoot('plugin')).toEqual(['PluginRoot', 'createPluginServices']);
  expect(renderRoot('main')).toEqual(['App', 'createNativeServices']);
});
