import type { SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Family } from '../families';
import type { Draft } from '../records';
import type { Span } from './span';

/** A kind of notice that follows from a family's data and the clock, so can be known ahead. */
export interface Planner {
  /** A filter on households, to spare a job most of those with nothing due. Undefined for none. */
  candidates(span: Span): SQL | undefined;
  /** The notices that are due at any time in the span, for families who all live in its zone. */
  plan(context: Context, families: readonly Family[], span: Span): Promise<Draft[]>;
}
