import {beforeAll, expect, test} from '@jest/globals';
import {SurfacePool} from '@/engine/render/SurfacePool';
import {createCpuSurface, loadSkia} from '../helpers/skia';

beforeAll(loadSkia);

test('an idle surface is freed, and a leased one stays', () => {
  const pool = new SurfacePool(createCpuSurface);
  pool.leaseSurface({width: 1, height: 1});
  pool.returnSurface(pool.leaseSurface({width: 10, height: 10}));
  const byteCounts = [0, 1, 2, 3].map(() => {
    pool.trimToBytes(Infinity, 2);
    return pool.getByteCount();
  });
  expect(byteCounts).toEqual([404, 404, 404, 4]);
});
