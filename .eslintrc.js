/** A feature can import only the features before it. */
const FEATURES = [
  'auth',
  'browser',
  'photos',
  'serviceTypes',
  'slots',
  'notifications',
  'tracking',
  'properties',
  'payments',
  'contracts',
  'extraCharges',
  'booking',
  'requests',
  'jobs',
  'staff',
  'dispatch',
  'customers',
  'reports',
  'account',
  'home',
  'manage',
];

/** A layer can import only the layers before it. */
const LAYERS = [
  ['src/assets', 'src/config', 'src/i18n', 'src/theme'],
  ['src/services'],
  ['src/shared'],
  ...FEATURES.map(feature => [`src/features/${feature}`]),
  ['src/app', 'App.tsx', 'index.js'],
  ['dev'],
  ['__tests__', 'e2e'],
];

const NATIVE_ONLY_LIBRARIES = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  '@react-native-google-signin/google-signin',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-webview',
];

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
  message: 'Import only from earlier LAYERS and FEATURES in .eslintrc.js.',
}));

const featureIndexZones = FEATURES.map((feature, index) => ({
  target: [
    'src/app',
    'App.tsx',
    ...FEATURES.slice(index + 1).map(importer => `src/features/${importer}`),
  ],
  from: `src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/build', '/server', '/src/services/api/generated'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: [...layerZones, ...featureIndexZones]},
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'zod',
                message:
                  'Import zod/v3: the default entry adds 450 KB to the release bundle.',
              },
            ],
            patterns: [
              {
                group: [...NATIVE_ONLY_LIBRARIES, '**/services/native'],
                message: 'Use it through usePlatformServices().',
              },
            ],
          },
        ],
      },
    },
  ],
};
