import assert from 'node:assert/strict';

import { signedIn } from './driver.js';
import { openProduct } from './product.js';
import { fillWithAcademy } from '../../dev/demo/fill.js';

/** The product with the made-up academy, for one test. The test fails if any phone's app throws. */
export const openDemo = async (test) => {
  const product = await openProduct();
  const phones = [];
  test.after(async () => {
    await product.close();
    assert.deepEqual(
      phones.flatMap(({ errors }) => errors),
      []
    );
  });
  const demo = await fillWithAcademy(product.site);
  const openPhone = async (options) => {
    phones.push(await product.openPhone(options));
    return phones.at(-1);
  };

  return {
    ...demo,
    ...product,
    openPhone,
    phoneOf: (user, options) => signedIn(openPhone, user, options),
    /** Part of the latest trip, as the director gets it: the trip, `/points` or `/notifications`. */
    async latestTrip(part = '') {
      const [{ id }] = await demo.director.get('/trips');
      return demo.director.get(`/trips/${id}${part}`);
    },
    /** The texts that name a student. */
    textsAbout: (name) =>
      product.site.texts.map(({ text }) => text).filter((text) => text.includes(name)),
  };
};
