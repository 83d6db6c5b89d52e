// Metro minifies each module alone, and Terser's default names depend on the module's character
// frequencies. The same names in every module make a bundle compress better.
const minifyWithTerser = require('metro-minify-terser');

const ALPHABET = 'tnoslcupfhbyvwxkjqzSTCPRAEIOMDLFNBVUWHKGJXYZQ';

const getIdentifier = (index) => {
  const prefix =
    index < ALPHABET.length ? '' : getIdentifier(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET[index % ALPHABET.length];
};

// This option cannot be set in `minifierConfig`, which Metro serializes for its workers.
module.exports = ({ config, ...options }) =>
  minifyWithTerser({
    ...options,
    config: { ...config, mangle: { ...config.mangle, nth_identifier: { get: getIdentifier } } },
  });
