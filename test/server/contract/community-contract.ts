import { describe, expect, it } from 'vitest';
import { buildList, buildWheel } from '../helpers';

const TAR = { noteId: 'smoky.tar', intensity: 2 };

export function describeCommunityContract({ createClients }) {
  async function submitAndGetChart(wheels) {
    const { communityClient } = await createClients();
    for (const wheel of wheels) expect(await communityClient.submitWheel(wheel)).toEqual({ kind: 'ok' });
    return (await communityClient.getChart(wheels[0].blendId)).value;
  }

  describe('CommunityClient', () => {
    it('reveals no intensities for four wheels', async () => {
      const wheels = buildList(4, () => buildWheel('cat-0001'));
      expect(await submitAndGetChart(wheels)).toEqual({ pageCount: 4, means: null });
    });

    it("gives the means of five wheels, counting a family's strongest note", async () => {
      const wheels = [
        { 'smoky.tar': 3, 'smoky.peat': 1 },
        { 'smoky.tar': 1, 'smoky.peat': 2 },
        { 'smoky.tar': 2, 'body.full': 3 },
        { 'woody.oak': 1 },
        { 'woody.oak': 3 },
      ].map((flavors) => buildWheel('cat-0002', flavors));
      expect(await submitAndGetChart(wheels)).toEqual({
        pageCount: 5,
        means: {
          byNote: { 'smoky.tar': 1.2, 'smoky.peat': 0.6, 'woody.oak': 0.8, 'body.full': 0.6 },
          byFamily: { smoky: 1.4, woody: 0.8, body: 0.6 },
        },
      });
    });

    it('counts a retried wheel once', async () => {
      const wheel = buildWheel('cat-0003');
      expect(await submitAndGetChart([wheel, wheel])).toMatchObject({ pageCount: 1 });
    });

    it('reports no pages for a blend without wheels', async () => {
      const { communityClient } = await createClients();
      expect((await communityClient.getChart('cat-0004')).value).toEqual({ pageCount: 0, means: null });
    });

    it.each([
      ['a custom blend', { blendId: crypto.randomUUID() }],
      ['no notes', { flavors: [] }],
      ['only zeros', { flavors: [{ ...TAR, intensity: 0 }] }],
      ['an unknown note', { flavors: [{ ...TAR, noteId: 'smoky.diesel' }] }],
      ['a repeated note', { flavors: [TAR, TAR] }],
      ['an intensity of 4', { flavors: [{ ...TAR, intensity: 4 }] }],
    ])('refuses a wheel with %s', async (_, fields) => {
      const { communityClient } = await createClients();
      const result = await communityClient.submitWheel({ ...buildWheel('cat-0005'), ...fields });
      expect(result).toEqual({ kind: 'invalidRequest' });
    });

    it('reports an unreachable server', async () => {
      const { communityClient, setOnline } = await createClients();
      setOnline(false);
      expect(await communityClient.getChart('cat-0001')).toEqual({ kind: 'unreachable' });
    });
  });
}
