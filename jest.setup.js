import 'react-native-gesture-handler/jestSetup';
import {hideWhatHermesLacks} from './__tests__/fakes/hermes';
import {installFakes} from './__tests__/fakes/install';
import {phone} from './__tests__/fakes/phone';

installFakes();
hideWhatHermesLacks();

beforeEach(() => phone.reset());
