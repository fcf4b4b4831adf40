/** Paths in the preview's data directory. */
export const SCENE_LINK_PATH = 'scenes';
export const CUSTOM_SCENE_PATH = 'custom-scene';
/** Holds rendered textures and albums, and survives a reset. */
export const SIMULATION_CACHE_PATH = 'simulation';

export const SCENE_NAMES = [
  'fishermans_bastion',
  'citadella',
  'teide',
  'maskonaive',
  'ice_river',
  'park',
] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

export const getScenePath = (name: SceneName | 'custom'): string =>
  name === 'custom' ? CUSTOM_SCENE_PATH : `${SCENE_LINK_PATH}/${name}`;
