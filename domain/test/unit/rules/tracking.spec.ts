import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { distanceMetres, selectTrackPoints, trackLengthMetres } from '../../../src/rules/tracking'

const shift = { startedAt: '2026-03-02T09:00:00+05:00' }
const time = (seconds) => new Date(Date.parse(shift.startedAt) + seconds * 1000).toISOString()
const fix = (seconds, metresNorth = 0, accuracyM = 10) => ({
  ts: time(seconds),
  lat: 41.3 + metresNorth / 111_195,
  lon: 69.24,
  accuracyM,
})

describe('distance', () => {
  it('measures a quarter of the equator and a step across the date line', () => {
    expect(distanceMetres({ lat: 0, lon: 0 }, { lat: 0, lon: 90 }) / 1000).toBeCloseTo(10_007.6, 1)
    expect(distanceMetres({ lat: 60, lon: 179.999 }, { lat: 60, lon: -179.999 })).toBeCloseTo(
      111.2,
      1,
    )
  })

  it('adds up a track there and back', () => {
    expect(trackLengthMetres([fix(0), fix(1, 150), fix(2)])).toBeCloseTo(300, 1)
    expect(trackLengthMetres([])).toBe(0)
  })
})

describe('selectTrackPoints', () => {
  it('keeps a point a minute while standing still', () => {
    const samples = Array.from({ length: 14 }, (_, at) => fix(at * 10))
    expect(selectTrackPoints(samples, shift)).toEqual([fix(0), fix(60), fix(120)])
  })

  it('keeps a point every 100 m while driving', () => {
    const samples = [fix(0), fix(5, 99), fix(10, 101), fix(15, 150), fix(20, 202)]
    expect(selectTrackPoints(samples, shift)).toEqual([fix(0), fix(10, 101), fix(20, 202)])
  })

  it('goes on from the last kept point, whatever order a batch comes in', () => {
    const batch = [fix(160), fix(10, 500), fix(130), fix(100, 500)]
    expect(selectTrackPoints(batch, shift, fix(100))).toEqual([fix(160)])
  })

  it('keeps nothing from outside the shift', () => {
    const ended = { ...shift, endedAt: time(300) }
    expect(selectTrackPoints([fix(-1), fix(300), fix(301, 500)], ended)).toEqual([fix(300)])
  })

  it.each([
    { accuracyM: 101 },
    { accuracyM: -1 },
    { accuracyM: NaN },
    { lat: 0, lon: 0 },
    { lat: 91 },
    { lon: NaN },
    { ts: 'soon' },
  ])('skips a fix with %o without delaying the next', (flaw) => {
    expect(selectTrackPoints([{ ...fix(0), ...flaw }, fix(5)], shift)).toEqual([fix(5)])
  })

  it('keeps the same points however the samples are batched', () => {
    const steps = fc.array(fc.tuple(fc.nat(400), fc.nat(150)), { maxLength: 60 })
    fc.assert(
      fc.property(steps, fc.nat(60), (walk, cut) => {
        const samples = walk.map(([metres, accuracy], at) => fix(at * 10, metres, accuracy))
        const first = selectTrackPoints(samples.slice(0, cut), shift)
        const second = selectTrackPoints(samples.slice(cut), shift, first.at(-1))
        expect([...first, ...second]).toEqual(selectTrackPoints(samples, shift))
      }),
      { seed: 6 },
    )
  })
})
