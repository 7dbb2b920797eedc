const UI_PACKAGES = [
  'react',
  'react-native',
  'react-native-*',
  '@react-navigation/*',
  '@shopify/react-native-skia',
  'lucide-react-native',
];
const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-share',
  'react-native-zip-archive',
];
const UI_DIRECTORIES = [
  'screens',
  'navigations',
  'components',
  'hooks',
  'contexts',
];

const DEV_PATTERN = {
  group: ['**/dev/**'],
  message: 'src/ must not import dev/.',
};
const DEVICE_PATTERN = {
  group: [...NATIVE_ONLY_PACKAGES, '**/services/device/**'],
  message: 'Only src/services/device/ imports native-only libraries.',
};
const UI_PATTERN = {
  group: UI_PACKAGES,
  allowTypeImports: true,
  message: 'This directory must not import React or React Native at run time.',
};

function createDirectionPattern(directories) {
  return {
    group: directories.map(directory => `**/${directory}/**`),
    message: 'This import points against the layers in docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_PATTERN, ...patterns] },
      ],
    },
  };
}

function restrictLogicImports(directory, forbiddenDirectories) {
  return restrictImports(
    [`src/${directory}/**/*.ts`],
    [
      DEVICE_PATTERN,
      UI_PATTERN,
      createDirectionPattern([...UI_DIRECTORIES, ...forbiddenDirectories]),
    ],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'test-results/'],
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [DEVICE_PATTERN]),
    restrictImports(
      ['src/{components,hooks,contexts}/**/*.{ts,tsx}'],
      [DEVICE_PATTERN, createDirectionPattern(['screens'])],
    ),
    restrictImports(
      ['src/services/device/**/*.ts'],
      [createDirectionPattern(UI_DIRECTORIES)],
    ),
    restrictLogicImports('storage', ['export']),
    restrictLogicImports('export', ['storage']),
    restrictLogicImports('diagram', ['storage', 'export']),
    restrictLogicImports('domain', ['storage', 'export', 'diagram']),
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
  ],
};
