import {randomUUID} from 'crypto';
import {pathToFileURL} from 'url';
import * as disk from '../disk';
import {isIOS, state} from '../state';

const PREFIX = isIOS ? '' : 'rn_image_picker_lib_temp_';

// A copy that fails is not reported: the asset names a missing or cut-off file.
function toAsset(bytes) {
  const file = `${disk.folders.temp}/${PREFIX}${randomUUID()}.jpg`;
  if (bytes) {
    disk.writeWhatFits(file, Buffer.from(bytes));
  }
  return {uri: pathToFileURL(file).href};
}

function respond(choice = 'cancel', {selectionLimit}) {
  if (choice === 'cancel') {
    return {didCancel: true};
  }
  if (choice === 'error') {
    return {errorCode: 'others'};
  }
  return {assets: choice.slice(0, selectionLimit || undefined).map(toAsset)};
}

export function createImagePicker() {
  // There is one callback, so a second launch orphans the first.
  let latestCallback;
  return {
    launchImageLibrary(options, callback) {
      if (!isIOS && options.selectionLimit > 100) {
        throw new Error('Max items must be at most getPickImagesMaxLimit()');
      }
      latestCallback = callback;
      Promise.resolve(state.next.picks.shift()).then(choice =>
        latestCallback(respond(choice, options)),
      );
    },
  };
}
