import type { Outcome } from '@medha/core/quiz/attempt';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/theme';

export const VERDICT_EMBLEMS: Record<Outcome, { icon: LucideIcon; tone: Tone }> = {
  correct: { icon: Check, tone: 'right' },
  wrong: { icon: X, tone: 'wrong' },
  skipped: { icon: Minus, tone: 'neutral' },
  void: { icon: Ban, tone: 'warning' },
};
