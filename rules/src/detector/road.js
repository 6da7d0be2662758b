// The recorded path, cut at the stops.

import { distanceM } from '../geo.js';
import { EXIT_MARGIN_M } from '../limits.js';
import { decodePath } from '../path.js';

const POST_EVERY_M = 20;
/** Bounds the work for a path with absurdly long segments. */
const MOST_POSTS = 20000;
/** Half a wide road, and the error of two phones. */
const ON_ROAD_M = 45;

/** Evenly spaced places along a path, so that nearness to the road is nearness to one of them. */
const postsAlong = (places) => {
  const posts = places.slice(0, 1);
  for (let i = 1; i < places.length; i += 1) {
    const [from, to] = [places[i - 1], places[i]];
    const steps = Math.ceil(distanceM(from, to) / POST_EVERY_M);
    for (let step = 1; step <= steps && posts.length < MOST_POSTS; step += 1) {
      const between = (key) => from[key] + ((to[key] - from[key]) * step) / steps;
      posts.push({ lat: between('lat'), lng: between('lng') });
    }
  }
  return posts;
};

const survey = ({ pathPolyline, stops }) => {
  const posts = postsAlong(decodePath(pathPolyline));
  let cut = 0;
  const cuts = stops.map((stop) => {
    const reaches = (post, i) => i >= cut && distanceM(post, stop) <= stop.radiusM + EXIT_MARGIN_M;
    cut = Math.max(cut, posts.findIndex(reaches));
    return cut;
  });
  return { posts, cuts };
};

const surveys = new WeakMap();

/**
 * Gives `pathLeads`: whether the recorded path leads from `from` to `to` on its way to the `stops`
 * `{first, last}`. Only a halt beside a later stop asks, so an ordinary point never pays for it.
 */
export const pathOf = (plan) => (stops, from, to) => {
  if (!surveys.has(plan)) surveys.set(plan, survey(plan));
  const { posts, cuts } = surveys.get(plan);
  const stretch = posts.slice(cuts[stops.first - 1] ?? 0, cuts[stops.last]);
  const start = stretch.findIndex((post) => distanceM(post, from) <= ON_ROAD_M);
  return start >= 0 && stretch.slice(start).some((post) => distanceM(post, to) <= ON_ROAD_M);
};
