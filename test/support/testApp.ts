import {createFakeFiles} from '../../dev/fakes/fakeFiles';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {launchApp} from '../../store/launchApp';

export const createTestServices = () => createFakeServices(createFakeFiles());

/** Launches the app on fakes. Passing the services of an earlier launch relaunches it on their stored data. */
export const launchTestApp = async (services = createTestServices()) => ({
  ...(await launchApp(services)),
  services,
});
