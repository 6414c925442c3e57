import type { EventFields } from '@pencilled/core/events';
import type { FieldErrors } from 'react-hook-form';

/** A part of the event form whose fields depend on each other, so it changes the event as a whole. */
export interface EventPartProps {
  readonly event: EventFields;
  readonly errors: FieldErrors<EventFields>;
  readonly onChange: (event: EventFields) => void;
}
