import type { Template } from '../kit/template';
import { matrices } from './math1-01';
import { vectors } from './math1-02';
import { straightLines } from './math1-03';
import { circles } from './math1-04';
import { counting } from './math1-05';
import { trigonometricRatios } from './math1-06';
import { compoundAngles } from './math1-07';
import { functions } from './math1-08';
import { differentiation } from './math1-09';
import { integration } from './math1-10';
import { inequalities } from './math2-01';
import { linearProgramming } from './math2-02';
import { complexNumbers } from './math2-03';
import { polynomials } from './math2-04';
import { binomials } from './math2-05';
import { conics } from './math2-06';
import { inverseTrigonometry } from './math2-07';
import { statics } from './math2-08';
import { motion } from './math2-09';
import { probability } from './math2-10';

export const mathTemplates: Template[] = [
  ...matrices,
  ...vectors,
  ...straightLines,
  ...circles,
  ...counting,
  ...trigonometricRatios,
  ...compoundAngles,
  ...functions,
  ...differentiation,
  ...integration,
  ...inequalities,
  ...linearProgramming,
  ...complexNumbers,
  ...polynomials,
  ...binomials,
  ...conics,
  ...inverseTrigonometry,
  ...statics,
  ...motion,
  ...probability,
];
