import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the built bundle are both two folders below the package's root.
const root = fileURLToPath(new URL('../..', import.meta.url));

export const paths = {
  root,
  migrations: path.join(root, 'backend/migrations'),
  content: path.join(root, 'content'),
  webApp: path.join(root, 'frontend/dist'),
};
