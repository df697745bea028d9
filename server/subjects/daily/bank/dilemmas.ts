import type { Category } from '../../../../domain/poll';
import Fashion from './fashion.json';
import Food from './food.json';
import Fun from './fun.json';
import Money from './money.json';
import Other from './other.json';
import Relationships from './relationships.json';
import Travel from './travel.json';
import Work from './work.json';

export interface Dilemma {
  /** The database remembers by id when a dilemma was used, so reword freely but never rename. */
  id: string;
  text: string;
  optionA: string;
  optionB: string;
  category: Category;
}

/** Each file maps an id to its question and two options. */
const FILES: Record<Category, Record<string, string[]>> = {
  Food,
  Relationships,
  Fun,
  Money,
  Travel,
  Work,
  Fashion,
  Other,
};

/** In the order they are asked: the categories take turns. */
export const DILEMMAS: Dilemma[] = Object.entries(FILES)
  .flatMap(([category, file]) =>
    Object.entries(file).map(([id, [text = '', optionA = '', optionB = '']], turn) => ({
      turn,
      dilemma: { id, text, optionA, optionB, category: category as Category },
    })),
  )
  .sort((one, other) => one.turn - other.turn)
  .map(({ dilemma }) => dilemma);
