const FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

export const HERMESC = `node_modules/hermes-compiler/hermesc/${FOLDER}/hermesc`;
