import type { Template } from '../kit/template';
import { vectors } from './phy1-02';
import { dynamics } from './phy1-03';
import { newtonianMechanics } from './phy1-04';
import { workAndEnergy } from './phy1-05';
import { gravitation } from './phy1-06';

export const physicsTemplates: Template[] = [
  ...vectors,
  ...dynamics,
  ...newtonianMechanics,
  ...workAndEnergy,
  ...gravitation,
];
