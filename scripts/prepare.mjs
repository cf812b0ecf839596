import { build } from './workspace.mjs';

// npm runs this to pack the package, to install it from git, and after every install in a checkout.
// The last needs no build: `npm start` makes one when it is wanted.
const { npm_command, npm_config_local_prefix } = process.env;
const isCheckoutInstall =
  npm_config_local_prefix === process.cwd() && !['pack', 'publish'].includes(npm_command);
if (!isCheckoutInstall) build();
