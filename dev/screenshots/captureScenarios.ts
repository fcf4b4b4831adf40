import {
  aimPhone,
  captureTargets,
  changeCaptureSetup,
  startFirstCapture,
  waitForLiveView,
} from '../driver/captureSteps';
import type {Scenario} from './scenario';

export const CAPTURE_SCENARIOS: Scenario[] = [
  {
    name: 'capture-setup',
    options: {
      controls: {scene: 'maskonaive', freeBytes: 41e9},
      settings: {megapixels: 48, hdr: true},
    },
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await phone.waitForText('targets');
      await waitForLiveView(phone);
      await takeScreenshot('capture-setup');
      await phone.tap('5× lens');
      await phone.tap('Arc');
      await takeScreenshot('capture-setup-telephoto-arc');
      await phone.tap('1× lens');
      await phone.tap('Planar');
      await phone.tap('Forward');
      await takeScreenshot('capture-setup-planar');
      await phone.tap('Rig Guide');
      await takeScreenshot('capture-setup-rig');
      await phone.page.getByLabel('Focal length').fill('2');
      await phone.page.getByLabel('Sensor width').fill('wide');
      await takeScreenshot('capture-setup-rig-invalid');
      await phone.setControls({freeBytes: 3e8});
      await phone.tap('Sphere');
      await phone.tap('Spherical');
      await phone.waitForText('Not enough storage');
      await takeScreenshot('capture-setup-storage');
    },
  },
  {
    name: 'capture-access',
    options: {
      controls: {cameraPermission: 'undetermined', isMotionAvailable: false},
    },
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await takeScreenshot('capture-permission');
      await phone.tap('Continue');
      await startFirstCapture(phone);
      await phone.waitForText('No motion sensor');
      await takeScreenshot('capture-no-motion');
      await phone.setControls({cameraPermission: 'denied'});
      await phone.tap('Back');
      await phone.waitForText('Camera access is off');
      await takeScreenshot('capture-denied');
    },
  },
  {
    name: 'capture-spherical',
    options: {controls: {scene: 'maskonaive'}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await phone.tap('Start');
      await phone.waitForText('Got it');
      await takeScreenshot('capture-guidance');
      await phone.tap('Got it');
      await captureTargets(phone, 1);
      await phone.tap('Finish');
      await takeScreenshot('capture-too-few');
      await phone.tap('Keep shooting');
      await captureTargets(phone, 2);
      await aimPhone(phone, {yawDeg: 36, pitchDeg: -45});
      await phone.waitForText('3 of 32');
      await aimPhone(phone, {yawDeg: 72, pitchDeg: -45});
      await phone.waitForText('4 of 32');
      await aimPhone(phone, {yawDeg: 68, pitchDeg: -2});
      await takeScreenshot('capture-spherical');
      await aimPhone(phone, {yawDeg: 20, pitchDeg: -8, rollDeg: 14});
      await takeScreenshot('capture-rolled');
      await phone.tap('Close');
      await takeScreenshot('capture-leave');
      await phone.tap('Keep shooting');
      await phone.setControls({cameraStatus: 'interrupted'});
      await takeScreenshot('capture-interrupted');
      await phone.setControls({cameraStatus: 'failed'});
      await takeScreenshot('capture-camera-error');
      await phone.setControls({cameraStatus: 'ready'});
      await aimPhone(phone, {yawDeg: 3, pitchDeg: 1, rollDeg: 0});
      await takeScreenshot('capture-line-up');
    },
  },
  {
    name: 'capture-hdr',
    options: {controls: {scene: 'maskonaive'}, settings: {hdr: true}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await startFirstCapture(phone);
      await captureTargets(phone, 1);
      await phone.setControls({heldEvBias: -2, followsTargets: true});
      await phone.page.getByLabel('Exposure 2 of 3').waitFor();
      await takeScreenshot('capture-hdr');
    },
  },
  {
    name: 'capture-rejected',
    options: {controls: {deliveredScale: 0.5}, settings: {megapixels: 48}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await startFirstCapture(phone);
      await phone.waitForText('The camera delivered');
      await takeScreenshot('capture-reduced-resolution');
      await captureTargets(phone, 2);
      await phone.page
        .getByText('The camera delivered')
        .waitFor({state: 'hidden'});
      await phone.setControls({driftsInNextPhoto: true});
      await aimPhone(phone, {yawDeg: 72});
      await phone.waitForText('Moved during the shot');
      await phone.setControls({isMotionHeld: true});
      await takeScreenshot('capture-rejected');
      await phone.setControls({isMotionHeld: false});
      await phone.changeSettings({blurThreshold: Number.MAX_SAFE_INTEGER});
      await phone.setControls({followsTargets: true});
      await phone.waitForText('Keep the best attempt');
      await takeScreenshot('capture-keep-best');
      await phone.setControls({freeBytes: 1e6});
      await phone.tap('Try again');
      await phone.waitForText('Not enough storage');
      await takeScreenshot('capture-storage-full');
    },
  },
  {
    name: 'capture-planar',
    options: {settings: {captureMode: 'planar'}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await phone.tap('Start');
      await phone.waitForText('Got it');
      await takeScreenshot('capture-planar-guidance');
      await phone.tap('Got it');
      await takeScreenshot('capture-planar-start');
      await phone.tap('Start here');
      await captureTargets(phone, 4);
      await takeScreenshot('capture-planar-complete');
      await phone.tap('Add a row');
      await captureTargets(phone, 5);
      await phone.page.keyboard.press('Shift+ArrowLeft');
      await takeScreenshot('capture-planar');
      await phone.setControls({isLensCovered: true});
      await phone.waitForText('Lost track');
      await takeScreenshot('capture-planar-lost');
    },
  },
  {
    name: 'capture-rig',
    options: {settings: {captureMode: 'rig'}},
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await changeCaptureSetup(phone, {coverage: {kind: 'arc', rowCount: 3}});
      await phone.page.getByLabel('Focal length').fill('50');
      await startFirstCapture(phone);
      await takeScreenshot('capture-rig-start');
      await phone.tap('Start here');
      await captureTargets(phone, 2);
      await aimPhone(phone, {yawDeg: 47, pitchDeg: 2});
      await takeScreenshot('capture-rig');
    },
  },
  {
    name: 'capture-telephoto',
    run: async (phone, takeScreenshot) => {
      await phone.tap('Capture');
      await phone.tap('5× lens');
      await startFirstCapture(phone);
      await captureTargets(phone, 3);
      await aimPhone(phone, {yawDeg: 20, pitchDeg: 1});
      await takeScreenshot('capture-telephoto');
    },
  },
];
