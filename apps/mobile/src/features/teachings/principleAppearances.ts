import type { PrincipleId } from '@portico/content';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';

import type { GradientName } from '../../theme';

interface PrincipleAppearance {
  icon: LucideIcon;
  gradient: GradientName;
}

export const PRINCIPLE_APPEARANCES: Record<PrincipleId, PrincipleAppearance> = {
  control: { icon: Scale, gradient: 'evening' },
  amor_fati: { icon: Flame, gradient: 'morning' },
  memento_mori: { icon: Hourglass, gradient: 'quote' },
};
