import { readdirSync } from 'node:fs';
import path from 'node:path';
import { type Configuration, rspack, type RuleSetRule } from '@rspack/core';

const root = path.resolve(__dirname, '../..');

/** As on a phone, a font's family is the name of its file. */
function fontFaces(): string {
  const rules = readdirSync(path.join(root, 'assets/fonts'))
    .filter(file => file.endsWith('.ttf'))
    .map(
      file =>
        `@font-face { font-family: '${path.parse(file).name}'; src: url('/fonts/${file}'); }`,
    );
  return `<style>${rules.join('\n')}</style>`;
}

function workletsRule(test: RegExp, isTSX: boolean): RuleSetRule {
  return {
    test,
    include: [
      path.join(root, 'src'),
      /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler|keyboard-controller)[\\/]/,
    ],
    loader: 'babel-loader',
    options: {
      babelrc: false,
      configFile: false,
      cacheDirectory: true,
      plugins: [
        ['@babel/plugin-syntax-typescript', { isTSX }],
        'react-native-worklets/plugin',
      ],
    },
  };
}

export function rspackConfig(production: boolean): Configuration {
  return {
    context: root,
    mode: production ? 'production' : 'development',
    devtool: production ? false : 'cheap-module-source-map',
    entry: { index: './dev/index.tsx', seed: './dev/seed.ts' },
    output: { publicPath: '/' },
    experiments: { css: true },
    // Size hints are for pages that cross a network.
    performance: false,
    // Paper tries several icon fonts in turn; the app gives it its own icons.
    ignoreWarnings: [/vector-icons/],
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '...'],
    },
    module: {
      rules: [
        // React Native libraries mix require() into ES modules, and leave
        // extensions off their imports.
        {
          test: /\.m?js$/,
          type: 'javascript/auto',
          resolve: { fullySpecified: false },
        },
        {
          test: /\.tsx?$/,
          loader: 'builtin:swc-loader',
          options: {
            jsc: {
              target: 'es2022',
              transform: { react: { runtime: 'automatic' } },
            },
          },
        },
        workletsRule(/\.ts$/, false),
        workletsRule(/\.(js|tsx)$/, true),
        { test: /\.(png|wasm)$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new rspack.HtmlRspackPlugin({
        template: 'dev/index.html',
        templateParameters: { fontFaces: fontFaces() },
        chunks: ['index'],
      }),
      new rspack.HtmlRspackPlugin({
        filename: 'seed.html',
        template: 'dev/index.html',
        templateParameters: { fontFaces: '' },
        chunks: ['seed'],
      }),
      new rspack.CopyRspackPlugin({
        patterns: [{ from: 'assets/fonts', to: 'fonts' }, 'assets/icon.svg'],
      }),
      new rspack.DefinePlugin({ __DEV__: !production }),
    ],
  };
}
