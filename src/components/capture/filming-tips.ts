import type { IconName } from '@/src/components/ui/icon-name';

export interface FilmingTip {
  icon: IconName;
  title: string;
  description: string;
}

export const FILMING_TIPS: readonly FilmingTip[] = [
  {
    icon: 'phone-landscape',
    title: 'Film from the side',
    description: 'Prop the phone up at hip height.',
  },
  {
    icon: 'body',
    title: 'Whole body in frame',
    description: 'Leave room for a full stretch.',
  },
  {
    icon: 'sunny',
    title: 'Use good light',
    description: 'Keep the sun behind the phone.',
  },
  {
    icon: 'tennisball',
    title: 'A few clean groundstrokes',
    description: 'Five full swings beat a long rally.',
  },
];
