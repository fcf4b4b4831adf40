import type {Pose} from '../../../domain/geometry';
import {buildSimulatedPhoto} from '../../simulation/photos';
import {getScenePath, type SceneName} from '../../simulation/scenes';
import type {SimulatedPhoto} from '../../simulation/simulationRequests';
import type {Simulation} from '../simulation';

export type AlbumKind = 'photos' | 'panorama' | 'video';

export interface Album {
  title: string;
  kind: AlbumKind;
  /** Supplies the picker's thumbnail. */
  scene: SceneName;
  renderFiles(simulation: Simulation, directory: string): Promise<unknown>;
}

type Shot = Partial<SimulatedPhoto> & Pick<SimulatedPhoto, 'scenePath'>;

const SMALL_SIZE = {widthPx: 864, heightPx: 1152};
const YAW_STEP_DEG = 36;
const LEVEL_POSE: Pose = {yawDeg: 0, pitchDeg: 0, rollDeg: 0};

/** Returns a hand-held row of shots, centred on yaw 0. */
const buildRow = (
  scene: SceneName,
  count: number,
  overrides: Partial<Shot> = {},
  stepDeg = YAW_STEP_DEG,
): Shot[] =>
  Array.from({length: count}, (_, index) => ({
    scenePath: getScenePath(scene),
    pose: {
      yawDeg: (index - (count - 1) / 2) * stepDeg,
      pitchDeg: 2 * Math.sin(2.1 * index),
      rollDeg: Math.cos(1.7 * index),
    },
    ...overrides,
  }));

const buildBrackets = (shots: Shot[]): Shot[] =>
  shots.flatMap((shot, index) =>
    [0, -2, 2].map(evBias => ({
      ...shot,
      evBias,
      hasHighDynamicRange: true,
      captureTimeS: 5 * index,
    })),
  );

const buildMosaic = (): Shot[] =>
  [-0.45, 0.45].flatMap(y =>
    [-0.65, 0, 0.65].map(x => ({
      scenePath: getScenePath('park'),
      size: SMALL_SIZE,
      surface: {facingPose: LEVEL_POSE, position: {x, y, z: 0}},
    })),
  );

const renderShots = (
  {simulator}: Simulation,
  directory: string,
  shots: Shot[],
): Promise<unknown> =>
  simulator.runRequest('renderPhotos', {
    photos: shots.map((shot, index) =>
      buildSimulatedPhoto({
        outputPath: `${directory}/IMG_${1001 + index}.jpg`,
        captureTimeS: 5 * index,
        noiseSeed: index,
        ...shot,
      }),
    ),
  });

const definePhotos = (
  title: string,
  scene: SceneName,
  shots: Shot[],
): Album => ({
  title: `${title} (${shots.length} photos)`,
  kind: 'photos',
  scene,
  renderFiles: (simulation, directory) =>
    renderShots(simulation, directory, shots),
});

const definePanorama = (
  title: string,
  scene: SceneName,
  isPartial: boolean,
): Album => ({
  title,
  kind: 'panorama',
  scene,
  renderFiles: ({simulator}, directory) =>
    simulator.runRequest('renderScene', {
      scenePath: getScenePath(scene),
      outputPath: `${directory}/${title}.jpg`,
      widthPx: isPartial ? 3000 : 6144,
      bounds: isPartial
        ? {left: -1.2, top: -0.45, width: 2.4, height: 0.9}
        : null,
    }),
});

export const ALBUMS = {
  arc: definePhotos('Mountain arc', 'maskonaive', buildRow('maskonaive', 5)),
  ring: definePhotos('Volcano ring', 'teide', buildRow('teide', 10)),
  twoScenes: definePhotos('Two places', 'citadella', [
    ...buildRow('citadella', 10, {size: SMALL_SIZE}),
    ...buildRow('park', 10, {size: SMALL_SIZE}),
  ]),
  brackets: definePhotos(
    'HDR brackets',
    'fishermans_bastion',
    buildBrackets(buildRow('fishermans_bastion', 3, {size: SMALL_SIZE})),
  ),
  mosaic: definePhotos('Mural', 'park', buildMosaic()),
  cameraCard: definePhotos(
    'Camera card, 50 mm',
    'fishermans_bastion',
    buildRow(
      'fishermans_bastion',
      4,
      {hfovDeg: 39.6, size: {widthPx: 1800, heightPx: 1200}},
      27.7,
    ),
  ),
  noOverlap: definePhotos(
    'No overlap',
    'ice_river',
    buildRow('ice_river', 2, {size: SMALL_SIZE}, 180),
  ),
  withDamagedFile: {
    title: 'With a damaged file and a stray photo',
    kind: 'photos',
    scene: 'park',
    renderFiles: async (simulation, directory) => {
      const shots = [
        ...buildRow('park', 3, {size: SMALL_SIZE}),
        ...buildRow('teide', 1, {size: SMALL_SIZE}),
      ];
      await renderShots(simulation, directory, shots);
      await simulation.files.writeText(`${directory}/IMG_2000.jpg`, '');
    },
  },
  sphere: definePanorama('Citadel 360', 'citadella', false),
  partialPanorama: definePanorama('Volcano', 'teide', true),
  panVideo: {
    title: 'Pan over the city (10 s)',
    kind: 'video',
    scene: 'citadella',
    renderFiles: ({simulator}, directory) =>
      simulator.runRequest('renderPanVideo', {
        scenePath: getScenePath('citadella'),
        outputPath: `${directory}/VID_0001.mp4`,
        size: {widthPx: 540, heightPx: 960},
        durationS: 10,
        yawKeyframesDeg: [-70, -30, 10, 10, 70],
      }),
  },
} satisfies Record<string, Album>;

export type AlbumId = keyof typeof ALBUMS;
