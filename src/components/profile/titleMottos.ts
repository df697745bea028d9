import type { Title } from '../../../domain/titles';

export const TITLE_MOTTOS: Record<Title, string> = {
  Cucumber: 'Fresh, cool and just getting started.',
  Pickle: 'Properly brined, with opinions to match.',
  SourPower: 'The crowd goes one way. You go yours.',
  TheDecider: 'Where you lean, the result follows.',
};
