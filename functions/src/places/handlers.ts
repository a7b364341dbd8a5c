import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';
import type { Handler } from '../core/callers';
import { readQuery } from '../core/store';
import { gazetteerOf } from './loaded';

export const findPlaces: Handler<'findPlaces'> = async (ctx, { text }) => ({
  places: gazetteerOf(ctx).findPlaces(text),
});

export const geocodeAddress: Handler<'geocodeAddress'> = async (ctx, { address }) => {
  const places = gazetteerOf(ctx).geocode(address);
  return places.length ? { places } : refuse('place_unknown');
};

export const labelMap: Handler<'labelMap'> = async (ctx, view) => ({
  labels: gazetteerOf(ctx).labels(view, limits.page),
});

export const listDestinations: Handler<'listDestinations'> = async (ctx) => ({
  destinations: await readQuery(ctx.store.destinations.where('featured', '==', true).orderBy('rank')),
});
