import type { Track } from '@medha/core/bank/exams';
import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import Cog from 'lucide-react-native/icons/cog';
import Cpu from 'lucide-react-native/icons/cpu';
import Dna from 'lucide-react-native/icons/dna';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Sigma from 'lucide-react-native/icons/sigma';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { Tone } from '@/theme';

/** Spreads into Artwork, IconDisc or ListRow. */
interface Emblem {
  icon: LucideIcon;
  tone: Tone;
}

export const TRACK_EMBLEMS: Record<Track, Emblem> = {
  medical: { icon: Stethoscope, tone: 'wrong' },
  engineering: { icon: Cog, tone: 'warning' },
  general: { icon: Landmark, tone: 'brand' },
  gst: { icon: Layers, tone: 'brand' },
  agriculture: { icon: Sprout, tone: 'right' },
  nursing: { icon: HeartPulse, tone: 'upcoming' },
};

const SUBJECT_EMBLEMS = new Map<string, Emblem>([
  ['physics', { icon: Atom, tone: 'brand' }],
  ['chemistry', { icon: FlaskConical, tone: 'upcoming' }],
  ['math', { icon: Sigma, tone: 'warning' }],
  ['biology', { icon: Dna, tone: 'right' }],
  ['bangla', { icon: Feather, tone: 'wrong' }],
  ['english', { icon: SpellCheck, tone: 'brand' }],
  ['gk', { icon: Globe, tone: 'right' }],
  ['ict', { icon: Cpu, tone: 'warning' }],
  ['accounting', { icon: Calculator, tone: 'upcoming' }],
  ['business', { icon: Briefcase, tone: 'brand' }],
]);

/** A subject that an editor added gets a book. */
export const subjectEmblem = (subjectId: string): Emblem =>
  SUBJECT_EMBLEMS.get(subjectId) ?? { icon: BookOpen, tone: 'brand' };
