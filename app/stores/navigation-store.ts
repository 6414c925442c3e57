import { z } from 'zod';
import { create } from 'zustand';

import { type Section, sectionSchema } from '@/constants/sections';
import { services } from '@/services/device/services';
import { storedValue } from '@/services/storage';
import { type Stop, stopAll } from '@/utils/emitter';
import { type Place, placeOfLink } from '@/utils/links';

import { signOuts } from './session-store';

/** The part of the navigator's state that outlives a restart: the section and each selection. */
const savedStateSchema = z.object({
  index: z.int(),
  routes: z.array(
    z.object({
      name: sectionSchema,
      params: z.object({ selectedId: z.string().nullish() }).optional(),
    }),
  ),
});

interface NavigationState {
  readonly saved?: z.infer<typeof savedStateSchema>;
  /** Where to go as soon as the navigator is there, which may be after a sign-in. */
  readonly wanted?: Place;
}

const stored = storedValue('navigation', savedStateSchema);

export const useNavigationStore = create<NavigationState>(() => ({}));

/** Opens a section from anywhere. With no id, the section keeps the selection that it had. */
export function goTo(section: Section, selectedId?: string | null): void {
  useNavigationStore.setState({ wanted: { section, selectedId } });
}

export function openLink(url: string): void {
  const place = placeOfLink(url);
  if (place) goTo(place.section, place.selectedId);
}

export function forgetWantedPlace(): void {
  useNavigationStore.setState({ wanted: undefined });
}

export function savedNavigation(): NavigationState['saved'] {
  return useNavigationStore.getState().saved;
}

export async function saveNavigation(state: unknown): Promise<void> {
  const saved = savedStateSchema.parse(state);
  useNavigationStore.setState({ saved });
  await stored.save(saved);
}

function forgetNavigation(): Promise<void> {
  useNavigationStore.setState({}, true);
  return stored.remove();
}

export async function startNavigation(): Promise<Stop> {
  useNavigationStore.setState({ saved: await stored.load() }, true);
  return stopAll([services().appEvents.onLink(openLink), signOuts.on(forgetNavigation)]);
}
