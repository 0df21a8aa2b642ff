// A layer may import the layers after it. Directories in the same layer are independent.
const SERVER_LAYERS = [
  ['create-server'],
  ['routers', 'jobs'],
  ['services'],
  ['repositories'],
  ['database'],
];
const MOBILE_LAYERS = [
  ['create-app'],
  ['navigation'],
  ['features'],
  ['components'],
  ['state'],
  ['sync'],
  ['storage'],
];
const NON_RENDERING_MODULES = ['state', 'sync', 'storage', 'ports'];

const devAndTestPattern = {
  regex: '^(\\.|@faith-journal).*/(dev|test)/',
  message: 'src must not import dev or test.',
};
const otherFeaturePattern = {
  regex: '^\\.\\./[^.]',
  message: 'A feature must not import another feature. Move shared code to components or state.',
};
const serverValuePattern = {
  regex: '^@faith-journal/server',
  allowTypeImports: true,
  message: 'mobile may import only types from server.',
};
const platformPattern = {
  regex: '^(node:|react|expo|@faith-journal/)',
  message: 'domain must not import I/O, React or another workspace.',
};

function createConfig(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [devAndTestPattern, ...patterns] },
      ],
    },
  };
}

function listForbiddenModules(layers, moduleName) {
  const layerIndex = layers.findIndex((layer) => layer.includes(moduleName));
  const forbiddenLayers = layerIndex === -1 ? layers : layers.slice(0, layerIndex + 1);
  const renderingModules = NON_RENDERING_MODULES.includes(moduleName) ? ['ui'] : [];
  return ['main', 'adapters', ...forbiddenLayers.flat(), ...renderingModules].filter(
    (name) => name !== moduleName,
  );
}

function createWorkspaceConfigs(workspace, layers, workspacePatterns) {
  const moduleConfigs = [...layers.flat(), 'adapters', 'ports', 'ui'].map((moduleName) => {
    const forbiddenModules = listForbiddenModules(layers, moduleName);
    const layerPattern = {
      regex: `^(\\.\\.?/)+(${forbiddenModules.join('|')})(/|$)`,
      message: `${moduleName} must not import ${forbiddenModules.join(', ')}.`,
    };
    const featurePatterns = moduleName === 'features' ? [otherFeaturePattern] : [];
    return createConfig(
      [`${workspace}/src/${moduleName}/**/*.{ts,tsx}`, `${workspace}/src/${moduleName}.{ts,tsx}`],
      [layerPattern, ...featurePatterns, ...workspacePatterns],
    );
  });
  return [createConfig([`${workspace}/src/**/*.{ts,tsx}`], workspacePatterns), ...moduleConfigs];
}

export const importBoundaryConfigs = [
  createConfig(['domain/src/**/*.ts'], [platformPattern]),
  ...createWorkspaceConfigs('server', SERVER_LAYERS, []),
  ...createWorkspaceConfigs('mobile', MOBILE_LAYERS, [serverValuePattern]),
];
