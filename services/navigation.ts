import type {Subscription} from './subscription';

export type ViewerSource =
  | {kind: 'project'; projectId: string; panoramaId: string}
  /** A file just picked from the photo library; the viewer takes it over. */
  | {kind: 'library'; path: string; name: string}
  /** A library file that the viewer has opened before. */
  | {kind: 'recent'; id: string};

type NoParams = Record<string, never>;

/** The props of each screen. */
export interface ScreenParams {
  captureSetup: NoParams;
  /** Starts or resumes a capture; `retakeTargetId` shoots that one target again. */
  capture: {projectId: string; retakeTargetId?: string};
  projects: NoParams;
  /** `projectId` names the Rig Guide project that receives the photos. */
  import: {source: 'photos' | 'video'; projectId?: string};
  projectDetail: {projectId: string};
  projectFrames: {projectId: string};
  framePreview: {projectId: string; frameId: string};
  editor: {projectId: string; panoramaId: string};
  viewerHome: NoParams;
  viewer: {source: ViewerSource};
  /** The viewer as opened from its own tab, where the tab bar stays. */
  tabViewer: {source: ViewerSource};
  settings: NoParams;
  presetList: NoParams;
  /** Without `presetId`, creates a preset. */
  presetForm: {presetId?: string};
  about: NoParams;
  licences: NoParams;
  /** `name` is that of a `LicenceNotice`. */
  licenceText: {name: string};
}

export type ScreenName = keyof ScreenParams;

export type Route = {
  [Name in ScreenName]: {name: Name; params: ScreenParams[Name]};
}[ScreenName];

export type TabName = 'capture' | 'projects' | 'viewer' | 'settings';

/** The navigation service of one mounted screen. */
export interface ScreenNavigator {
  push(route: Route): void;
  /** Shows `route` instead of this screen. */
  replace(route: Route): void;
  pop(): void;
  /** Returns this stack to its root, then shows `tab` at its root, or with `route` on top of that. */
  openTab(tab: TabName, route?: Route): void;
  setTabBarVisible(isVisible: boolean): void;
  /** While set, Android's back button calls `handler` and the iOS back swipe is off. */
  setBackHandler(handler: (() => void) | null): void;
  /** A screen counts as visible from mounting until the listener is told otherwise. */
  subscribeToVisibility(listener: (isVisible: boolean) => void): Subscription;
}
