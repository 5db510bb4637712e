// The Nitro objects under react-native-vision-camera's hooks and view.
import {randomUUID} from 'crypto';
import * as disk from '../disk';
import {picture} from '../pictures';
import {isIOS, state} from '../state';
import {createSteps} from '../steps';

const BACK_CAMERA = {id: 'back', position: 'back', physicalDevices: []};
// The sensor lies sideways: a shot is landscape pixels with a tag that turns them.
const EXIF_ORIENTATIONS = {up: 6, right: 1, down: 8, left: 3};

const subscription = () => ({remove() {}});

async function requestCameraPermission() {
  const {camera} = state;
  if (camera.permission === 'not-determined') {
    camera.prompts += 1;
    // After one refusal Android may ask again, so it reports no decision.
    const refused = isIOS ? 'denied' : 'not-determined';
    camera.permission = camera.answer === 'allow' ? 'authorized' : refused;
  }
  return camera.permission === 'authorized';
}

const createDeviceFactory = async () => ({
  get cameraDevices() {
    return state.camera.exists ? [BACK_CAMERA] : [];
  },
  getDefaultCamera: () => (state.camera.exists ? BACK_CAMERA : undefined),
  addOnCameraDevicesChangedListener: subscription,
});

async function createCameraSession() {
  let onStarted;
  return {
    configure: async () => [
      {dispose() {}, addSubjectAreaChangedListener: subscription},
    ],
    async start() {
      if (state.camera.permission !== 'authorized') {
        throw new Error('Camera permission is not granted');
      }
      await Promise.resolve();
      state.camera.running = true;
      onStarted?.();
    },
    async stop() {
      state.camera.running = false;
    },
    dispose() {},
    addOnStartedListener(listener) {
      onStarted = listener;
      return subscription();
    },
    addOnStoppedListener: subscription,
    addOnErrorListener: subscription,
    addOnInterruptionStartedListener: subscription,
    addOnInterruptionEndedListener: subscription,
  };
}

const createPhotoOutput = (step, {containerFormat}) => ({
  outputOrientation: 'up',
  async capturePhotoToFile() {
    const bytes = await step('capture', () => {
      if (!state.camera.running) {
        throw new Error('The photo output is not connected to a session');
      }
      const orientation = EXIF_ORIENTATIONS[this.outputOrientation];
      return state.camera.picture ?? picture({orientation});
    });
    const type = isIOS && containerFormat !== 'jpeg' ? 'heic' : 'jpg';
    const name = `${isIOS ? '' : 'VisionCamera_'}${randomUUID()}.${type}`;
    const filePath = `${disk.folders.temp}/${name}`;
    disk.write(filePath, bytes);
    return {filePath};
  },
});

export function createNitro() {
  const step = createSteps();
  const cameraFactory = {
    get cameraPermissionStatus() {
      return state.camera.permission;
    },
    requestCameraPermission,
    createDeviceFactory,
    createCameraSession,
    createPhotoOutput: options => createPhotoOutput(step, options),
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
    createOrientationManager: source => ({
      currentOrientation: source === 'device' ? state.camera.heldAs : 'up',
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  };
  return {
    NitroModules: {createHybridObject: () => cameraFactory},
    getHostComponent: name => name,
    callback: f => ({f}),
  };
}
