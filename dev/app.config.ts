import releaseConfig from '../app.json' with { type: 'json' };

/** Expo resolves asset paths against dev/, which is the project root of the dev entry. */
const rebaseAssetPath = (_key: string, value: unknown): unknown =>
  typeof value === 'string' ? value.replace(/^\.\/assets\//, '../assets/') : value;

export default JSON.parse(JSON.stringify(releaseConfig), rebaseAssetPath);
