import { nothingSchema } from '@pencilled/core/fields';
import {
  type ItemChange,
  type NewItem,
  tripDetailSchema,
  type TripDetail,
  type TripSave,
  tripSummarySchema,
} from '@pencilled/core/trips';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { api } from './api';
import { refetchTopic } from './queries';

const TOPIC = 'trips';

export const tripsQuery = queryOptions({
  queryKey: [TOPIC],
  queryFn: () => api.get('/trips', tripSummarySchema.array()),
});

export function tripQuery(id: string): UseQueryOptions<TripDetail> {
  return { queryKey: [TOPIC, id], queryFn: () => api.get(`/trips/${id}`, tripDetailSchema) };
}

export async function saveTrip(id: string, fields: TripSave): Promise<void> {
  await api.put(`/trips/${id}`, nothingSchema, fields);
  await refetchTopic(TOPIC);
}

export async function deleteTrip(id: string): Promise<void> {
  await api.delete(`/trips/${id}`);
  void refetchTopic(TOPIC);
}

export async function addChecklistItem(tripId: string, item: NewItem): Promise<void> {
  await api.post(`/trips/${tripId}/items`, nothingSchema, item);
  await refetchTopic(TOPIC);
}

export async function changeChecklistItem(id: string, change: ItemChange): Promise<void> {
  await api.put(`/checklist-items/${id}`, nothingSchema, change);
  await refetchTopic(TOPIC);
}

export async function deleteChecklistItem(id: string): Promise<void> {
  await api.delete(`/checklist-items/${id}`);
  await refetchTopic(TOPIC);
}
