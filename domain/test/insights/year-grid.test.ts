import { describe, expect, it } from 'vitest';
import { buildYearGrid, getYearRange } from '../../src/insights/year-grid';
import { TODAY } from './build-insights';

describe('getYearRange', () => {
  it.each([
    [0, '2026-02-01', TODAY],
    [1, '2025-02-01', '2026-01-31'],
    [90, '1936-02-01', '1937-01-31'],
  ])('maps yearOffset %i to %s through %s', (yearOffset, startDate, endDate) => {
    expect(getYearRange(TODAY, yearOffset)).toEqual({ startDate, endDate });
  });
});

describe('buildYearGrid', () => {
  it('has a cell for each date through today', () => {
    const rows = buildYearGrid([], getYearRange(TODAY, 0));

    expect(rows.map((row) => row.cells.length)).toEqual([
      28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 9,
    ]);
  });

  it('has an average only in cells with entries', () => {
    const entries = [3, 6].map((mood) => ({ localDate: '2026-02-02', mood }));

    const [firstRow] = buildYearGrid(entries, getYearRange(TODAY, 0));

    expect(firstRow?.cells.slice(0, 2)).toEqual([
      { localDate: '2026-02-01', averageMood: null },
      { localDate: '2026-02-02', averageMood: 4.5 },
    ]);
  });
});
