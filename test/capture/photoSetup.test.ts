import {
  isBracketFlat,
  planBracket,
  supportsHdr,
} from '../../domain/capture/bracket';
import {estimatePanoramaSize} from '../../domain/capture/estimates';
import {
  findResolution,
  findResolutionLimit,
  getNominalMegapixels,
} from '../../domain/capture/resolution';
import {
  buildPhotoSetup,
  buildSphericalPlan,
  LENSES,
  MAIN_LENS,
  TELEPHOTO_LENS,
  ULTRA_WIDE_LENS,
} from './support/builders';

describe('resolution', () => {
  test('24 MP is a downscaled 48 MP photo', () => {
    expect(findResolution(MAIN_LENS, false, 24)).toMatchObject({
      photoSize: {widthPx: 6048, heightPx: 8064},
      frameSize: {widthPx: 4243, heightPx: 5657},
    });
  });

  test('raw is never downscaled to 24 MP', () => {
    expect(findResolution(MAIN_LENS, true, 24)).toBeNull();
  });

  test('a 50 MP sensor fills the 48 MP choice under its true figure', () => {
    const lens = {
      ...MAIN_LENS,
      processedSizes: [{widthPx: 6144, heightPx: 8160}],
    };

    expect(
      getNominalMegapixels(findResolution(lens, false, 48).frameSize),
    ).toBeCloseTo(50.1, 1);
  });

  test('of the many sizes that an Android camera lists, 12 MP takes the nearest', () => {
    const processedSizes = [480, 3000, 1440].map(widthPx => ({
      widthPx,
      heightPx: (widthPx * 4) / 3,
    }));

    expect(
      findResolution({...MAIN_LENS, processedSizes}, false, 12).photoSize
        .widthPx,
    ).toBe(3000);
  });

  test('a lens without the preferred resolution takes the nearest', () => {
    expect(
      buildPhotoSetup({lens: TELEPHOTO_LENS, megapixels: 48}).resolution
        .megapixels,
    ).toBe(12);
  });

  test('a lens without raw takes processed photos', () => {
    expect(buildPhotoSetup({lens: ULTRA_WIDE_LENS, raw: true}).raw).toBe(false);
  });

  test.each([
    ['format', LENSES, MAIN_LENS],
    ['lens', LENSES, TELEPHOTO_LENS],
    ['device', [TELEPHOTO_LENS], TELEPHOTO_LENS],
  ])(
    'a missing resolution can be a limit of the %s',
    (expectedLimit, lenses, lens) => {
      expect(findResolutionLimit(lenses, lens, 24)).toBe(expectedLimit);
    },
  );

  test('a 48 MP sphere is twice as wide as a 12 MP one', () => {
    const widthsPx = MAIN_LENS.processedSizes.map(
      size => estimatePanoramaSize(buildSphericalPlan(), size).widthPx,
    );

    expect(widthsPx[1] / widthsPx[0]).toBeCloseTo(2);
  });
});

describe('bracket', () => {
  test.each([
    ['is 0, −2 and +2 EV', {minEv: -8, maxEv: 8, stepEv: null}, [0, -2, 2]],
    [
      'is clamped to the range of the lens',
      {minEv: -1, maxEv: 1.5, stepEv: null},
      [0, -1, 1.5],
    ],
    [
      'reaches 2 EV in steps of a third',
      {minEv: -4, maxEv: 4, stepEv: 0.33333334},
      [0, -2, 2],
    ],
    [
      'stays on steps that do not divide 2 EV',
      {minEv: -3, maxEv: 3, stepEv: 0.75},
      [0, -1.5, 1.5],
    ],
  ])('%s', (_name, range, expectedBiases) => {
    expect(planBracket(range)).toEqual(
      expectedBiases.map(bias => expect.closeTo(bias)),
    );
  });

  test('a lens with a fixed exposure has no HDR', () => {
    expect(
      supportsHdr({
        ...MAIN_LENS,
        exposureBias: {minEv: 0, maxEv: 0, stepEv: null},
      }),
    ).toBe(false);
  });

  test('is flat if one exposure equals the middle one', () => {
    expect(isBracketFlat([-5, -7, -5])).toBe(true);
  });

  test('is trusted without EXIF exposures', () => {
    expect(isBracketFlat([null, null, null])).toBe(false);
  });
});
