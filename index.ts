import './platform/intlPolyfills';
import {registerAutomation} from './platform/automation/registerAutomation';
import {createPhoneServices} from './platform/createPhoneServices';
import {registerNavigation} from './platform/navigation/registerNavigation';
import {launchApp} from './store/launchApp';

const launch = createPhoneServices().then(launchApp);

// Both register synchronously, since the system may call either before the launch completes.
registerNavigation(launch);
registerAutomation(launch);
