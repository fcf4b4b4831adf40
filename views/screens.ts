import type {ComponentType} from 'react';
import type {IconName} from '../components/icons/Icon';
import type {
  Route,
  ScreenName,
  ScreenParams,
  TabName,
} from '../services/navigation';
import {About} from './about/About';
import {Licences} from './about/Licences';
import {LicenceText} from './about/LicenceText';
import {CaptureSetup} from './capture-setup/CaptureSetup';
import {Capture} from './capture/Capture';
import {Editor} from './editor/Editor';
import {FramePreview} from './frame-preview/FramePreview';
import {Import} from './import/Import';
import {PresetForm} from './preset-form/PresetForm';
import {PresetList} from './preset-list/PresetList';
import {ProjectDetail} from './project-detail/ProjectDetail';
import {ProjectFrames} from './project-frames/ProjectFrames';
import {Projects} from './projects/Projects';
import {Settings} from './settings/Settings';
import {ViewerHome} from './viewer-home/ViewerHome';
import {TabViewer, Viewer} from './viewer/Viewer';

export interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenParams[Name]>;
  showsTabBar?: boolean;
  isAlwaysDark?: boolean;
  allowsLandscape?: boolean;
}

export const SCREENS: {[Name in ScreenName]: ScreenDefinition<Name>} = {
  captureSetup: {component: CaptureSetup, showsTabBar: true},
  capture: {component: Capture, isAlwaysDark: true},
  projects: {component: Projects, showsTabBar: true},
  import: {component: Import},
  projectDetail: {component: ProjectDetail},
  projectFrames: {component: ProjectFrames},
  framePreview: {component: FramePreview, isAlwaysDark: true},
  editor: {component: Editor, isAlwaysDark: true, allowsLandscape: true},
  viewerHome: {component: ViewerHome, showsTabBar: true},
  viewer: {component: Viewer, isAlwaysDark: true, allowsLandscape: true},
  tabViewer: {
    component: TabViewer,
    showsTabBar: true,
    isAlwaysDark: true,
    allowsLandscape: true,
  },
  settings: {component: Settings, showsTabBar: true},
  presetList: {component: PresetList},
  presetForm: {component: PresetForm},
  about: {component: About},
  licences: {component: Licences},
  licenceText: {component: LicenceText},
};

export interface TabDefinition {
  name: TabName;
  icon: IconName;
  root: Route;
}

export const TABS: TabDefinition[] = [
  {name: 'capture', icon: 'camera', root: {name: 'captureSetup', params: {}}},
  {name: 'projects', icon: 'appstore', root: {name: 'projects', params: {}}},
  {name: 'viewer', icon: 'global', root: {name: 'viewerHome', params: {}}},
  {name: 'settings', icon: 'setting', root: {name: 'settings', params: {}}},
];

/** The app opens here, so that no permission prompt is the first sight. */
export const INITIAL_TAB: TabName = 'projects';
