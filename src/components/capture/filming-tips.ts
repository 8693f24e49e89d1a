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
    description: 'Prop the phone at hip height, in line with the baseline.',
  },
  {
    icon: 'body',
    title: 'Whole body in frame',
    description: 'Leave room for your feet and for your arm at full stretch.',
  },
  {
    icon: 'sunny',
    title: 'Use good light',
    description: 'Keep the sun behind the phone, so that you stand out.',
  },
  {
    icon: 'tennisball',
    title: 'A few clean groundstrokes',
    description: 'Four or five full swings tell you more than a long rally.',
  },
];
