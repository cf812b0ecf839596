import type { Template } from '../kit/template';
import { measurement } from './phy1-01';
import { vectors } from './phy1-02';
import { dynamics } from './phy1-03';
import { newtonianMechanics } from './phy1-04';
import { workAndEnergy } from './phy1-05';
import { gravitation } from './phy1-06';
import { propertiesOfMatter } from './phy1-07';
import { periodicMotion } from './phy1-08';
import { waves } from './phy1-09';
import { idealGas } from './phy1-10';
import { thermodynamics } from './phy2-01';
import { staticElectricity } from './phy2-02';
import { currentElectricity } from './phy2-03';
import { magnetism } from './phy2-04';
import { induction } from './phy2-05';
import { geometricalOptics } from './phy2-06';
import { physicalOptics } from './phy2-07';
import { modernPhysics } from './phy2-08';
import { nuclearPhysics } from './phy2-09';
import { electronics } from './phy2-10';
import { astronomy } from './phy2-11';

export const physicsTemplates: Template[] = [
  ...measurement,
  ...vectors,
  ...dynamics,
  ...newtonianMechanics,
  ...workAndEnergy,
  ...gravitation,
  ...propertiesOfMatter,
  ...periodicMotion,
  ...waves,
  ...idealGas,
  ...thermodynamics,
  ...staticElectricity,
  ...currentElectricity,
  ...magnetism,
  ...induction,
  ...geometricalOptics,
  ...physicalOptics,
  ...modernPhysics,
  ...nuclearPhysics,
  ...electronics,
  ...astronomy,
];
