import { expo } from './expo.mjs';

// Hermes's bytecode compiler is not built for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
expo(`export -p android -p ios --output-dir .expo/native ${bytecode}`);
